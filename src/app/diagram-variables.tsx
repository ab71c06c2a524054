import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { DiagramVariableSettings } from '@/components/settings/diagram-variable-settings';
import { Screen } from '@/components/ui/screen';

export default function DiagramVariablesRoute(): ReactNode {
  return (
    <Screen kind="pushed">
      <Stack.Screen options={{ title: 'Diagram variables' }} />
      <DiagramVariableSettings />
    </Screen>
  );
}
