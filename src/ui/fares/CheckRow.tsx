import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/ui/components/Glyph';
import { Tappable, type TappableProps } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

const ICONS = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleDot, unchecked: Circle },
};

interface CheckRowProps extends Pick<TappableProps, 'style'> {
  role?: keyof typeof ICONS;
  label: string;
  figure?: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckRow({
  role = 'checkbox',
  label,
  figure,
  isChecked,
  onPress,
  style,
}: CheckRowProps): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <Glyph
        icon={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'gain' : 'quiet'}
      />
      <Typography variant={isChecked ? 'strong' : 'body'} style={styles.label}>
        {label}
      </Typography>
      {figure ? (
        <Typography variant="figureSmall" style={styles.figure}>
          {figure}
        </Typography>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, paddingVertical: gap.xs },
  label: { flexGrow: 1 },
  figure: { flexShrink: 0 },
});
