import type { DriverContext } from '../context';

export interface BooksServices {
  close(): Promise<void>;
}

export async function openBooksServices(context: DriverContext): Promise<BooksServices> {
  return { async close() {} };
}
