import type { BooksPorts } from '@/services/books/ports';

export function createBrowserBooksPorts(): BooksPorts {
  return {};
}
