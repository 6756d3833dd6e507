import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatHkd } from '@/core/money';
import { Glyph } from '@/ui/components/Glyph';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

import { useGpsTrip } from './useGpsTrip';

/** Keeps a running, interrupted or unlogged GPS trip in sight on Home. */
export function GpsTripLink(): ReactElement | null {
  const { t } = useTranslation();
  const { cautionGround } = usePalette();
  const trip = useGpsTrip();
  if (!trip) return null;
  return (
    <Tappable
      onPress={() => router.navigate('/fares?tool=gps')}
      style={[styles.link, { backgroundColor: cautionGround }]}
      testID="gps-trip-link"
    >
      <Glyph icon={Navigation} color="caution" size={20} />
      <Typography variant="strong" color="caution" maxScale={1.2} style={styles.label}>
        {t(`gps.phases.${trip.phase}`)}
      </Typography>
      <Typography variant="figureSmall" maxScale={1.2}>
        {formatHkd(trip.estimate.totalHkd, { fixedDecimal: true })}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    borderRadius: corner.card,
    paddingHorizontal: gap.md,
  },
  label: { flex: 1 },
});
