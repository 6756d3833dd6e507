import type { BooksPorts } from '@/services/books/ports';

export function createBooksPorts(): BooksPorts {
  return {};
}
