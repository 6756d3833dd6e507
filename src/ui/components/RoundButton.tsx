import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, usePalette } from '@/ui/theme';

import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface RoundButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. Use this button only for icons that everyone knows. */
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, disabled }: RoundButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.circle, { backgroundColor: palette.key }, disabled && styles.disabled]}
    >
      <Glyph icon={icon} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: corner.pill },
  disabled: { opacity: 0.35 },
});
