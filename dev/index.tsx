import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { phoneServices } from '../src/platform/phoneServices';
import type { AppServices } from '../src/services';
import { browserStandIns } from './browserStandIns';
import { createScenarioServices } from './scenarios';

const isBrowser = Platform.OS === 'web';
const scenarioName: string | null | undefined = isBrowser
  ? new URLSearchParams(window.location.search).get('scenario')
  : process.env.EXPO_PUBLIC_SCENARIO;

const baseServices: AppServices = isBrowser
  ? { ...phoneServices, ...browserStandIns }
  : phoneServices;
const servicesPromise = scenarioName
  ? createScenarioServices(scenarioName, baseServices)
  : Promise.resolve(baseServices);

// The screen benchmark measures start-up from this mark, which leaves out generating the data.
void servicesPromise.then(() => performance.mark('services-ready'));

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
