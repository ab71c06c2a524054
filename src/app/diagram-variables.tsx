import type { ReactNode } from 'react';

import { DiagramVariableSettings } from '@/components/settings/diagram-variable-settings';
import { Screen } from '@/components/ui/screen';

export default function DiagramVariablesRoute(): ReactNode {
  return (
    <Screen kind="pushed">
      <DiagramVariableSettings />
    </Screen>
  );
}
