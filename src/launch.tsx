import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { PortsProvider } from '@/providers/PortsProvider';
import type { DevicePorts } from '@/services/ports';

const routes = require.context('../app', true, /\.tsx$/);

/** Starts the app on `ports`. `Frame` draws whatever the entry point wants around it. */
export function launch(
  ports: DevicePorts,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  registerRootComponent(() => (
    <Frame>
      <PortsProvider ports={ports}>
        <ExpoRoot context={routes} />
      </PortsProvider>
    </Frame>
  ));
}
