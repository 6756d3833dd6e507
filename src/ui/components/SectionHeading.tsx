import type { ReactElement } from 'react';

import { gap } from '@/ui/theme';

import { Typography } from './Typography';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Typography
      role="heading"
      aria-level={2}
      variant="strong"
      color="quiet"
      style={{ marginTop: gap.xs }}
    >
      {children}
    </Typography>
  );
}
