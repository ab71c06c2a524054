import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ForecastUnavailable } from '@/components/forecast/forecast-unavailable';
import { FreshnessBanner } from '@/components/forecast/freshness-banner';
import { SourceCredit } from '@/components/forecast/source-credit';
import { UntreatedRoadNote } from '@/components/forecast/untreated-road-note';
import { RunCaption } from '@/components/step-details/run-caption';
import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen, ScreenFrame } from '@/components/ui/screen';
import { Separator } from '@/components/ui/separator';
import { SPACING } from '@/constants/theme';
import { getVisibleDiagramVariables } from '@/domain/settings';
import { useForecast } from '@/hooks/use-forecast';
import { useScreenScrollProps } from '@/hooks/use-screen-layout';
import { useSettings } from '@/hooks/use-settings';

import { DiagramChart } from './diagram-chart';
import { EnlargedStepCard } from './enlarged-step-card';
import type { StepCardMode } from './step-card-controls';
import { openVariables } from './variables-button';

/** In a shorter window, at font scale 1, the step card stays minimized until the first tap. */
const MIN_OPEN_CARD_WINDOW_HEIGHT = 720;

export function DiagramScreen(): ReactNode {
  const { run } = useForecast();
  const { diagramVars, airMinus } = useSettings();
  const { contentContainerStyle } = useScreenScrollProps('pushed');
  const { height, fontScale } = useWindowDimensions();
  const [cardMode, setCardMode] = useState<StepCardMode>(
    height / fontScale < MIN_OPEN_CARD_WINDOW_HEIGHT ? 'minimized' : 'keyValues',
  );
  const variables = getVisibleDiagramVariables(diagramVars, airMinus);

  function enlargeCard(): void {
    setCardMode((mode) => (mode === 'minimized' ? 'keyValues' : mode));
  }

  if (!run) {
    return (
      <Screen kind="pushed">
        <ForecastUnavailable />
      </Screen>
    );
  }
  return (
    <ScreenFrame kind="pushed">
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[contentContainerStyle, styles.content]}
      >
        <FreshnessBanner />
        <RunCaption run={run} />
        {variables.length === 0 && (
          <MessageCard
            icon="diagram"
            title="No variables to draw"
            message={
              diagramVars.length > 0
                ? 'Air- hides the variables that are switched on.'
                : 'Every curve and bar is switched off.'
            }
          >
            <Button variant="primary" label="Choose variables" onPress={openVariables} />
          </MessageCard>
        )}
        <DiagramChart run={run} variables={variables} onStepPress={enlargeCard} />
        <UntreatedRoadNote />
        <SourceCredit run={run} />
      </ScrollView>
      <Separator />
      <EnlargedStepCard run={run} mode={cardMode} onModeChange={setCardMode} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.sm, paddingBottom: SPACING.sm, paddingTop: 0 },
});
