import type { ReactElement } from 'react';

export function ExportEverythingButton(): ReactElement | null {
  return null;
}
