import { createContext } from 'react';

import type { AppEnvironment } from '@/services/app-services';

export const EnvironmentContext = createContext<AppEnvironment | null>(null);
