import type { DriverContext } from '../context';

export interface FareServices {
  close(): Promise<void>;
}

export async function openFareServices(context: DriverContext): Promise<FareServices> {
  return { async close() {} };
}
