import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { getApiUrl } from '@/services/native/api-url';
import { nativeAdapters } from '@/services/native/native-adapters';

const environment = { adapters: nativeAdapters, apiUrl: getApiUrl() };

registerRootComponent(() => <Root environment={environment} />);
