import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import Navigation from 'lucide-react-native/icons/navigation';
import Toilet from 'lucide-react-native/icons/toilet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Columns } from '@/ui/components/Columns';
import { Glyph } from '@/ui/components/Glyph';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

const SHORTCUTS = [
  { name: 'gps', icon: Navigation, href: '/fares?tool=gps' },
  { name: 'lpg', icon: Fuel, href: '/info/lpg' },
  { name: 'toilets', icon: Toilet, href: '/info/toilet' },
] as const;

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Columns>
      {SHORTCUTS.map(({ name, icon, href }) => (
        <Tappable
          key={name}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { backgroundColor: palette.card }]}
        >
          <Glyph icon={icon} size={26} />
          <Typography align="center">{t(`home.shortcuts.${name}`)}</Typography>
        </Tappable>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: gap.xs,
    borderRadius: corner.card,
    paddingVertical: gap.md,
  },
});
