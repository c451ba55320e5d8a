import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import { App } from '@/App';

import { createDevLogger } from './fakeLogger/createDevLogger';
import { DevPanel } from './panel/DevPanel';
import { applySeed } from './seed/applySeed';

/** Uses `require` because react-native-maps throws when it is imported in a browser. */
function createPlatformAdapters(): Omit<Adapters, 'loggerTransport'> {
  return Platform.OS === 'web'
    ? require('./browser/createBrowserAdapters').createBrowserAdapters()
    : require('@/adapters/native/createNativeAdapters').createNativeAdapters();
}

const options = globalThis.kerblineDevOptions;
const { transport, controls } = createDevLogger(options?.logger ?? {});
const platformAdapters = createPlatformAdapters();
const adapters: Adapters = {
  ...platformAdapters,
  apiUrl: options?.apiUrl ?? platformAdapters.apiUrl,
  loggerTransport: transport,
};
const seeding = options?.seed && applySeed(adapters, options.seed);
globalThis.kerblineDev = { logger: controls };

function SeededApp(): ReactElement {
  if (seeding) use(seeding);
  return <App adapters={adapters} />;
}

function DevApp(): ReactElement {
  return (
    <View style={styles.root}>
      <Suspense>
        <SeededApp />
      </Suspense>
      {!options && <DevPanel controls={controls} filePicker={adapters.filePicker} />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

registerRootComponent(DevApp);
