import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { createBleTransport } from '@/adapters/native/ble/createBleTransport';
import { createNativeAdapters } from '@/adapters/native/createNativeAdapters';
import { App } from '@/App';

const adapters: Adapters = { ...createNativeAdapters(), loggerTransport: createBleTransport() };

function ProductionApp(): ReactElement {
  return <App adapters={adapters} />;
}

registerRootComponent(ProductionApp);
