import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap, KEY_SIZE, useIsLargeText } from '@/ui/theme';

import { Glyph } from './Glyph';
import { Inline } from './Inline';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

interface MenuItemProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Shown at the right edge, in place of the chevron. */
  trailing?: ReactNode;
  onPress(): void;
  testID?: string;
}

/** A tappable row of a `CardList`. */
export function MenuItem({
  title,
  detail,
  icon,
  trailing,
  onPress,
  testID,
}: MenuItemProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Tappable onPress={() => onPress()} style={styles.row} testID={testID}>
      {icon && !isLargeText && <Glyph icon={icon} />}
      <Inline spread wrap style={styles.content}>
        <View style={styles.text}>
          <Typography variant="strong">{title}</Typography>
          {detail ? (
            <Typography variant="caption" color="quiet">
              {detail}
            </Typography>
          ) : null}
        </View>
        {trailing}
      </Inline>
      {!trailing && <Glyph icon={ChevronRight} color="quiet" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    minHeight: KEY_SIZE,
    paddingVertical: gap.sm,
  },
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
