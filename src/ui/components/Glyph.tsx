import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette, type PaletteColor } from '@/ui/theme';

interface GlyphProps {
  icon: LucideIcon;
  color?: PaletteColor;
  size?: number;
}

/** A decorative icon. The control around it carries the label. */
export function Glyph({ icon: IconShape, color = 'ink', size = 22 }: GlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <IconShape color={usePalette()[color]} size={size} />
    </View>
  );
}
