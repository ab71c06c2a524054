import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { EnvironmentContext } from '@/components/app/environment-context';
import type { AppEnvironment } from '@/services/app-services';

// eslint-disable-next-line unicorn/prefer-module -- Metro discovers routes through require.context.
const routeContext = require.context('./app');

export function Root({ environment }: { environment: AppEnvironment }): ReactNode {
  return (
    <EnvironmentContext value={environment}>
      <ExpoRoot context={routeContext} />
    </EnvironmentContext>
  );
}
