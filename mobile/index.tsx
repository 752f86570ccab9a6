import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { startRuntime } from '@/lib/startRuntime';
import { parseApiUrl } from '@/lib/services/apiUrl';
import { createCrashReporter } from '@/lib/services/crashReporter';
import { createDeviceServices } from '@/lib/services/deviceServices';
import { createMapView } from '@/lib/services/mapView';
import { createPollingPushChannel } from '@/lib/services/pushChannel';

import { App } from './App';

// Created while the module loads, because a background launch mounts no component.
const runtime = startRuntime({
  crashReporter: createCrashReporter(Constants.expoConfig?.extra?.isFirebaseConfigured === true),
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  pushChannel: createPollingPushChannel(),
  ...createDeviceServices(),
});

registerRootComponent(() => <App runtime={runtime} />);
