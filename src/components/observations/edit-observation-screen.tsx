import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { openSignIn } from '@/components/account/open-sign-in';
import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { describePosition, type ObservationValues } from '@/domain/observation';
import { createObservationInput } from '@/domain/observation-form';
import type { OwnObservation } from '@/domain/queued-observations';
import { useOwnObservations } from '@/hooks/use-own-observations';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { describeError } from '@/services/api/api-error';
import type { SendResult } from '@/services/observation-queue';
import { closeScreen } from '@/utils/navigation';

import { ObservationForm } from './observation-form';
import { showRejection, useObservationForm } from './use-observation-form';
import { useKnownPlaces } from './use-observation-places';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'Your changes to this observation are not saved.',
  confirmLabel: 'Discard',
};

function EditForm({ original }: { original: OwnObservation }): ReactNode {
  const { adapters, observationQueue } = useServices();
  const { units } = useSettings();
  const positionName = describePosition(original.values, useKnownPlaces(), units);
  const form = useObservationForm(
    createObservationInput(original.values, positionName, units),
    original.values,
  );
  const { isDirty } = useFormState({ control: form.control });
  const { mutate, isPending } = useMutation({
    mutationFn: (values: ObservationValues) =>
      observationQueue.submitChange({ ...original, values, operation: 'update' }),
  });

  const [isClosing, setIsClosing] = useState(false);
  const disablePrevention = usePreventRemove(isDirty && !isPending && !isClosing, ({ repeat }) => {
    void adapters.confirmAction(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsClosing(true);
      repeat();
    });
  });

  function handleResult(result: SendResult): void {
    if (result.status === 'rejected') {
      showRejection(form, result.rejection);
    } else if (result.status === 'signedOut') {
      // The change is queued and is sent after sign-in, so the form has nothing left to discard.
      form.reset(form.getValues());
      openSignIn();
    } else {
      setIsClosing(true);
      disablePrevention();
      closeScreen();
    }
  }

  const submitValues = form.handleSubmit((values) => mutate(values, { onSuccess: handleResult }));
  return (
    <ObservationForm
      kind="pushed"
      control={form.control}
      submitLabel="Save changes"
      isSending={isPending}
      onSubmit={() => void submitValues()}
    />
  );
}

function ObservationLoader({ userId }: { userId: string }): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { observations, isFetching, error } = useOwnObservations(userId);
  // The form keeps the version that it opened with, whatever later refetches return.
  const [original, setOriginal] = useState<OwnObservation>();
  const listed = observations.find((observation) => observation.id === id);
  if (listed && !original) setOriginal(listed);

  if (original) return <EditForm original={original} />;
  return (
    <Screen kind="pushed">
      {isFetching ? (
        <Spinner caption="Loading the observation…" />
      ) : (
        <MessageCard
          icon="search"
          title="Couldn’t open the observation"
          message={error ? describeError(error) : 'It may have been deleted.'}
        >
          <Button variant="primary" label="Go back" onPress={closeScreen} />
        </MessageCard>
      )}
    </Screen>
  );
}

export function EditObservationScreen(): ReactNode {
  const { user } = useSession();
  return user ? (
    <ObservationLoader key={user.id} userId={user.id} />
  ) : (
    <SignInPrompt message="Sign in to edit your observations." />
  );
}
