import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/ui/components/Glyph';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

interface FilterChipProps {
  label: string;
  value: boolean;
  onChange(isOn: boolean): void;
}

export function FilterChip({ label, value, onChange }: FilterChipProps): ReactElement {
  const palette = usePalette();
  const color = value ? 'ground' : 'ink';
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.chip, { backgroundColor: value ? palette.ink : palette.key }]}
    >
      <Glyph icon={value ? SquareCheck : Square} color={color} size={20} />
      <Typography color={color} maxScale={1.3}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 2,
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: gap.sm + 2,
  },
});
