import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { openAppServices, type AppServices } from '@/services/appServices';
import type { DevicePorts } from '@/services/ports';

export interface Startup {
  ports: DevicePorts;
  /** Opens storage and the services once. A call after a failure tries again. */
  openServices(): Promise<AppServices>;
}

export const StartupContext = createContext<Startup | null>(null);

function createStartup(ports: DevicePorts): Startup {
  let opening: Promise<AppServices> | undefined;
  return {
    ports,
    openServices: () =>
      (opening ??= openAppServices(ports).catch((error: unknown) => {
        opening = undefined;
        throw error;
      })),
  };
}

/** Android can mount the root again in a living process, which must not open a second writer. */
const startups = new WeakMap<DevicePorts, Startup>();

function getStartup(ports: DevicePorts): Startup {
  const startup = startups.get(ports) ?? createStartup(ports);
  startups.set(ports, startup);
  return startup;
}

export function PortsProvider({
  ports,
  children,
}: PropsWithChildren<{ ports: DevicePorts }>): ReactElement {
  const [startup] = useState(() => getStartup(ports));
  return <StartupContext value={startup}>{children}</StartupContext>;
}
