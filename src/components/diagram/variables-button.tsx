import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';

export function openVariables(): void {
  router.push('/diagram-variables');
}

export function VariablesButton(): ReactNode {
  return (
    <IconButton
      icon="settings"
      label="Diagram variables"
      isOutlined={false}
      onPress={openVariables}
    />
  );
}
