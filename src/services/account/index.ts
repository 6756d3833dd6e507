import type { DriverContext } from '../context';

export interface AccountServices {
  close(): Promise<void>;
}

export async function openAccountServices(context: DriverContext): Promise<AccountServices> {
  return { async close() {} };
}
