import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { previewAdapters } from './preview/preview-adapters';
import { addSystemFont } from './preview/system-font';

const configuredUrl =
  process.env.EXPO_PUBLIC_API_URL ??
  `//${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8080'}`;
const environment = {
  adapters: previewAdapters,
  apiUrl: new URL(configuredUrl, location.origin).href,
};

addSystemFont();
registerRootComponent(() => <Root environment={environment} />);
