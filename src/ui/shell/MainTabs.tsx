import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/ui/components/Glyph';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

export const MAIN_TABS = [
  { name: 'index', icon: House },
  { name: 'fares', icon: Calculator },
  { name: 'bookings', icon: CalendarClock },
  { name: 'info', icon: Radar },
  { name: 'more', icon: Menu },
] as const;

export function MainTabs({ state, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: palette.card, borderColor: palette.line, paddingBottom: insets.bottom },
      ]}
    >
      {MAIN_TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => router.navigate(name === 'index' ? '/' : `/${name}`)}
            style={styles.tab}
          >
            <View
              style={[
                styles.marker,
                { backgroundColor: isSelected ? palette.accent : palette.card },
              ]}
            >
              <Glyph icon={icon} color={isSelected ? 'onAccent' : 'quiet'} />
            </View>
            <Typography
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'ink' : 'quiet'}
              maxScale={1.15}
            >
              {t(`tabs.${name}`)}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: gap.xs + 2, paddingBottom: gap.xs },
  marker: { borderRadius: corner.card, paddingHorizontal: gap.lg - 1, paddingVertical: 3 },
});
