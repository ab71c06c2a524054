import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Separator } from '@/components/ui/separator';
import { GUTTER, MAX_CONTENT_WIDTH, OUTLINE_WIDTH } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import type { DiagramVariable } from '@/domain/settings';
import { useSettings } from '@/hooks/use-settings';

import { DiagramAxes, MainPanelLabels } from './diagram-axes';
import { DiagramKey, MainPanelLegend } from './diagram-key';
import { createDiagramLayout } from './diagram-layout';
import { DiagramScroller } from './diagram-scroller';

interface DiagramChartProps {
  run: ForecastRun;
  variables: readonly DiagramVariable[];
  onStepPress: () => void;
}

export function DiagramChart({ run, variables, onStepPress }: DiagramChartProps): ReactNode {
  const { units, airMinus } = useSettings();
  const { width, height: windowHeight, fontScale } = useWindowDimensions();
  const layout = createDiagramLayout({
    steps: run.steps,
    variables,
    units,
    airMinus,
    fontScale,
    windowHeight,
  });
  const cardWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (GUTTER + OUTLINE_WIDTH);
  // The key is below the fold, so it renders after the first paint.
  const showsKey = useDeferredValue(true, false);

  return (
    <Card isPadded={false}>
      {layout.mainPanel && (
        <>
          <MainPanelLegend panel={layout.mainPanel} textScale={layout.markScale} />
          <Separator />
        </>
      )}
      <View>
        <DiagramAxes layout={layout} />
        <DiagramScroller
          key={layout.stepWidth}
          run={run}
          layout={layout}
          viewportWidth={cardWidth - layout.axisWidth}
          onStepPress={onStepPress}
        />
        {layout.mainPanel && <MainPanelLabels layout={layout} panel={layout.mainPanel} />}
      </View>
      <Separator />
      {showsKey && <DiagramKey layout={layout} />}
    </Card>
  );
}
