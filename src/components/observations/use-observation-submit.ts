import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useNavigation, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { openSignIn } from '@/components/account/open-sign-in';
import { findAffectedPlace } from '@/domain/observation';
import type { Position } from '@/domain/position';
import type { OwnObservation } from '@/domain/queued-observations';
import { useServices } from '@/hooks/use-services';
import { useShowForecast } from '@/hooks/use-show-forecast';
import { createId } from '@/services/create-id';
import type { SendResult } from '@/services/observation-queue';
import { getViewedPlace, loadPlace } from '@/services/place-loading';

import { showRejection, type ObservationFormHandle } from './use-observation-form';
import { useKnownPlaces } from './use-observation-places';

/** The form and the screens that it opens. */
const FORM_PATHS = new Set(['/observe', '/sign-in', '/observation-position']);

interface ObservationSubmit {
  isSending: boolean;
  /** The id of the queued copy of the form's report, after a submission that needed a sign-in. */
  heldId: string | null;
  submitForm: () => void;
  /** Leaves the form for the forecast that a report at `position` corrects. */
  showResult: (position: Position) => void;
}

/**
 * After a 401 the form stays as it was, and its queued copy is held back until the next Submit, which
 * replaces it. If the user leaves the form or the app ends, the queue sends the copy instead.
 */
function useHeldEntry(form: ObservationFormHandle): [string | null, (id: string | null) => void] {
  const { observationQueue } = useServices();
  const isFormOpen = FORM_PATHS.has(usePathname());
  const [held, setHeld] = useState<{ id: string; serializedInput: string } | null>(null);
  if (held && !isFormOpen) setHeld(null);

  const serializeInput = (): string => JSON.stringify(form.getValues());
  const clearAbandonedForm = useEffectEvent((submittedInput: string) => {
    if (!isFormOpen && serializeInput() === submittedInput) form.reset();
  });
  useEffect(() => {
    if (!held) return;
    const releaseEntry = observationQueue.holdEntry(held.id);
    return () => {
      releaseEntry();
      clearAbandonedForm(held.serializedInput);
    };
  }, [held, observationQueue]);

  function setHeldId(id: string | null): void {
    setHeld(id === null ? null : { id, serializedInput: serializeInput() });
  }
  return [held?.id ?? null, setHeldId];
}

export function useObservationSubmit(
  form: ObservationFormHandle,
  userId: string,
): ObservationSubmit {
  const services = useServices();
  const navigation = useNavigation();
  const places = useKnownPlaces();
  const showForecast = useShowForecast();
  const [heldId, setHeldId] = useHeldEntry(form);

  function showResult(position: Position): void {
    if (!navigation.isFocused()) return;
    const viewedPlace = getViewedPlace(services);
    const place = findAffectedPlace(position, viewedPlace ? [viewedPlace, ...places] : places);
    if (!place) {
      router.push('/my-observations');
      return;
    }
    loadPlace(services, place.id);
    services.placeLoad.updateState((state) => ({ ...state, isSummaryPending: false }));
    showForecast();
  }

  function handleResult(result: SendResult, observation: OwnObservation): void {
    const isOffline = services.isOffline.getState();
    const needsSignIn = result.status === 'signedOut' && !isOffline && navigation.isFocused();
    setHeldId(needsSignIn ? observation.id : null);
    if (needsSignIn) {
      openSignIn();
    } else if (result.status === 'rejected') {
      // The report stays in the form, so the queue must not keep a second copy.
      void services.observationQueue.submitChange({ ...observation, operation: 'delete' });
      showRejection(form, result.rejection);
    } else {
      form.reset();
      if (result.status === 'sent') void notificationAsync(NotificationFeedbackType.Success);
      if (result.status === 'sent' || isOffline) showResult(observation.values);
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (observation: OwnObservation) =>
      services.observationQueue.submitChange({ ...observation, operation: 'create' }),
    onSuccess: handleResult,
  });

  // Both presses of a double tap use the same id, so they store one observation.
  const [draftId, setDraftId] = useState(createId);
  const submitValues = form.handleSubmit((values) => {
    Keyboard.dismiss();
    mutate({ id: heldId ?? draftId, userId, values }, { onSettled: () => setDraftId(createId()) });
  });

  return { isSending: isPending, heldId, submitForm: () => void submitValues(), showResult };
}
