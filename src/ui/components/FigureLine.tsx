import type { ReactElement } from 'react';

import type { PaletteColor } from '@/ui/theme';

import { Inline } from './Inline';
import { Typography } from './Typography';

interface FigureLineProps {
  label: string;
  figure: string;
  color?: PaletteColor;
  testID?: string;
}

/** One line of a breakdown: a label, and its figure at the right edge. */
export function FigureLine({ label, figure, color, testID }: FigureLineProps): ReactElement {
  return (
    <Inline spread wrap accessible>
      <Typography color="quiet">{label}</Typography>
      <Typography
        variant="figureSmall"
        color={color}
        testID={testID}
        align="right"
        style={{ flexGrow: 1 }}
      >
        {figure}
      </Typography>
    </Inline>
  );
}
