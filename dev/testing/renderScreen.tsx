import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AppRuntimeContext, useAppRuntime } from '@/hooks/useAppRuntime';
import type { ServiceContext } from '@/services/serviceContext';

import { renderInApp } from './renderInApp';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a stack, with `adapters` added to the runtime's. */
export async function renderScreen(
  element: ReactElement,
  context: ServiceContext,
  adapters: Partial<Adapters>,
): Promise<void> {
  function Screen(): ReactElement {
    const runtime = useAppRuntime();
    // A finite lifetime starts a timer that would outlive the test.
    runtime.queryClient.getDefaultOptions().mutations!.gcTime = Infinity;
    return (
      <AppRuntimeContext value={{ ...runtime, adapters: { ...runtime.adapters, ...adapters } }}>
        {element}
      </AppRuntimeContext>
    );
  }

  await renderInApp(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Screen" component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { context },
  );
}
