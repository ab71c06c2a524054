import { useDeferredValue, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { MetricGrid } from '@/components/ui/metric-grid';
import { Section } from '@/components/ui/section';
import type { ForecastRun, ForecastStep } from '@/domain/forecast';
import { getAirVariables, GROUND_VARIABLES, type StepVariable } from '@/domain/step-variables';
import { useSettings } from '@/hooks/use-settings';
import { useSelectedStep } from '@/hooks/use-step-selection';

interface ValueSectionProps {
  title: string;
  variables: readonly StepVariable[];
  step: ForecastStep;
}

function ValueSection({ title, variables, step }: ValueSectionProps): ReactNode {
  const { airMinus, units } = useSettings();
  const metrics = variables.map(({ label, formatValue }) => ({
    label,
    value: formatValue(step, units),
  }));
  return (
    <Section title={title}>
      <Card isPadded={false}>
        <MetricGrid metrics={metrics} isLarge={airMinus} />
      </Card>
    </Section>
  );
}

/** Every variable of the selected step. It follows at low priority, so the status card paints first. */
export function StepValues({ run }: { run: ForecastRun }): ReactNode {
  const step = useDeferredValue(useSelectedStep(run).step);
  const { airMinus } = useSettings();
  return (
    <>
      <ValueSection title="On the ground" variables={GROUND_VARIABLES} step={step} />
      <ValueSection title="In the air" variables={getAirVariables(airMinus)} step={step} />
    </>
  );
}
