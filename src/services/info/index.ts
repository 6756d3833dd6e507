import type { DriverContext } from '../context';

export interface InfoServices {
  close(): Promise<void>;
}

export async function openInfoServices(context: DriverContext): Promise<InfoServices> {
  return { async close() {} };
}
