import { use, type Context } from 'react';
import { useStore } from 'zustand';

import type { RecordState } from '@/db/recordState';
import { AppServicesContext, SignedInDriverContext } from '@/providers/contexts';
import { StartupContext, type Startup } from '@/providers/PortsProvider';
import type { Logbook } from '@/repositories/logbook';
import type { AppServices } from '@/services/appServices';
import type { Driver } from '@/services/driver';
import type { DevicePorts } from '@/services/ports';

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export function useStartup(): Startup {
  return useRequiredContext(StartupContext, 'StartupContext');
}

export function usePorts(): DevicePorts {
  return useStartup().ports;
}

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useDriver(): Driver {
  return useRequiredContext(SignedInDriverContext, 'SignedInDriverContext');
}

export function useLogbook(): Logbook {
  return useDriver().logbook;
}

/** `select` must return a part of the state or a primitive, never a new object. */
export function useRecords<Selection>(select: (state: RecordState) => Selection): Selection {
  return useStore(useDriver().records, select);
}
