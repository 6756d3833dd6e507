import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { gap, type PaletteColor } from '@/ui/theme';

interface IconCaptionProps {
  text: string;
  icon?: LucideIcon;
  color?: PaletteColor;
}

export function IconCaption({ text, icon, color = 'quiet' }: IconCaptionProps): ReactElement {
  return (
    <Inline style={styles.row}>
      {icon && <Glyph icon={icon} color={color} size={16} />}
      <Typography variant="caption" color={color}>
        {text}
      </Typography>
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { columnGap: gap.xs, maxWidth: '100%' } });
