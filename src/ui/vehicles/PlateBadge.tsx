import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/core/contract/vehicle';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, TAXI_COLORS, usePalette } from '@/ui/theme';

export function PlateBadge({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const palette = usePalette();
  const stripeColor = vehicle.type === 'privateCar' ? palette.quiet : TAXI_COLORS[vehicle.type];
  return (
    <View style={[styles.plate, { borderColor: palette.ink }]}>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Typography variant="figureSmall" style={styles.mark}>
        {vehicle.plate}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexDirection: 'row', borderWidth: 2, borderRadius: corner.tag, overflow: 'hidden' },
  stripe: { width: gap.sm },
  mark: { paddingHorizontal: gap.sm, paddingVertical: 2, letterSpacing: 0.5 },
});
