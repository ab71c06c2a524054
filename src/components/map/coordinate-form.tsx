import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import { coordinatesSchema } from '@/domain/coordinates';
import type { Position } from '@/domain/position';
import { getTextFieldProps } from '@/utils/form-fields';

const FIELDS = [
  { name: 'lat', label: 'Latitude', hint: 'Negative south of the equator.' },
  { name: 'lon', label: 'Longitude', hint: 'Negative west of Greenwich.' },
] as const;

interface CoordinateFormProps {
  initialPosition?: Position | null;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: (position: Position) => void;
}

export function CoordinateForm({
  initialPosition,
  submitLabel,
  isBusy,
  onSubmit,
}: CoordinateFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: {
      lat: String(initialPosition?.lat ?? ''),
      lon: String(initialPosition?.lon ?? ''),
    },
    resolver: zodResolver(coordinatesSchema),
  });
  const submitForm = (): void => void handleSubmit((position) => onSubmit(position))();

  return (
    <Section title="Enter coordinates">
      <Card>
        {FIELDS.map(({ name, label, hint }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={(controller) => (
              <NumberField
                label={label}
                hint={hint}
                unit="°"
                accessibilityHint="In degrees"
                isSigned
                {...getTextFieldProps(controller)}
              />
            )}
          />
        ))}
        <Button variant="primary" label={submitLabel} isBusy={isBusy} onPress={submitForm} />
      </Card>
    </Section>
  );
}
