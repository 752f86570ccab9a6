import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { startRuntime } from '@/lib/startRuntime';

import { emulateFontScale } from './browser/fontScale';
import { emulateSafeArea } from './browser/safeArea';
import { createDevControls } from './controls';
import { createDevServices } from './devServices';
import { DevPanel } from './panel/DevPanel';
import { isBrowser } from './state';

const services = createDevServices();
const runtime = startRuntime(services);
const controls = createDevControls(runtime, services);
Object.assign(globalThis, { aplombDev: controls });

if (isBrowser) {
  emulateSafeArea();
  emulateFontScale();
}
const isPanelHidden =
  isBrowser && navigator.webdriver && !new URLSearchParams(location.search).has('panel');

registerRootComponent(() => (
  <>
    <App runtime={runtime} />
    {!isPanelHidden && <DevPanel controls={controls} />}
  </>
));
