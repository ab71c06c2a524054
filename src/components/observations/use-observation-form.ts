import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import type { ObservationValues } from '@/domain/observation';
import {
  convertMeasurementText,
  createObservationSchema,
  getInputErrors,
  type ObservationInput,
} from '@/domain/observation-form';
import { describeRejection, type Rejection } from '@/domain/queued-observations';
import { useForecast } from '@/hooks/use-forecast';
import { useSettings } from '@/hooks/use-settings';

export type ObservationControl = Control<ObservationInput, unknown, ObservationValues>;
export type ObservationFormHandle = UseFormReturn<ObservationInput, unknown, ObservationValues>;

export function useObservationForm(
  defaultValues: ObservationInput,
  original?: ObservationValues,
): ObservationFormHandle {
  const { units } = useSettings();
  const { place } = useForecast();
  const form = useForm<ObservationInput, unknown, ObservationValues>({
    defaultValues,
    resolver: zodResolver(createObservationSchema({ units, viewedPlace: place, original })),
  });

  // A draft outlives a visit to Settings, where 12 cm must not become 12 in.
  const { getValues, setValue } = form;
  const typedUnits = useRef(units);
  useEffect(() => {
    const conversion = { from: typedUnits.current, to: units };
    if (conversion.from === conversion.to) return;
    typedUnits.current = units;
    for (const name of ['surfaceTempC', 'snowDepthCm'] as const) {
      setValue(name, convertMeasurementText(name, getValues(name), conversion));
    }
  }, [units, getValues, setValue]);

  return form;
}

/** Shows the server's reasons beside their fields, or above the form if they name no field. */
export function showRejection(form: ObservationFormHandle, rejection: Rejection): void {
  const errors = getInputErrors(rejection);
  for (const { name, message } of errors) form.setError(name, { message }, { shouldFocus: true });
  if (errors.length === 0) form.setError('root', { message: describeRejection(rejection) });
}
