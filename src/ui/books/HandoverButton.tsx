import type { ReactElement } from 'react';

import type { Shift } from '@/core/contract/shift';

export function HandoverButton({ shift }: { shift: Shift }): ReactElement | null {
  return null;
}
