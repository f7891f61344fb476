import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';

import { App } from './src/App';
import { StreamPreview } from './src/platform/broadcast/StreamPreview';
import { createPlatform } from './src/platform/createPlatform';
import { defineBackgroundTasks } from './src/platform/location/locationSource';
import { createServices, type Platform, type Services } from './src/services/createServices';
import { StartupFailureScreen } from './src/ui/StartupFailureScreen';

type Startup = { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

// These belong to the process. Android can destroy the activity, and with it the React tree, during a recording.
let platform: Platform | undefined;
let services: Services | undefined;

/** Runs when the first screen is requested, so a launch for the location task alone opens no file. */
function startServices(): Startup {
  try {
    platform ??= createPlatform();
    services ??= createServices(platform);
    return { status: 'ready', services };
  } catch (error) {
    return { status: 'failed', error };
  }
}

function Root(): ReactNode {
  const [startup, setStartup] = useState(startServices);
  if (startup.status === 'failed') {
    return <StartupFailureScreen error={startup.error} onRetry={() => setStartup(startServices())} />;
  }
  return <App services={startup.services} StreamPreview={StreamPreview} />;
}

defineBackgroundTasks();
registerRootComponent(Root);
