import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAXI_TYPES } from '@/core/contract/vehicle';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, TAXI_COLORS, useIsLargeText, usePalette } from '@/ui/theme';

import type { TaxiTypeChoice } from './useFareTable';

export function TaxiTypePicker({ value, onChange }: TaxiTypeChoice): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const flexBasis = isLargeText ? 'auto' : '30%';
  return (
    <Inline wrap role="radiogroup" aria-label={t('fares.taxiType')} style={styles.group}>
      {TAXI_TYPES.map((taxiType) => {
        const isSelected = taxiType === value;
        const backgroundColor = isSelected ? TAXI_COLORS[taxiType] : palette.card;
        return (
          <Tappable
            key={taxiType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(taxiType)}
            style={[styles.option, { backgroundColor, flexBasis }]}
          >
            {isSelected ? (
              <Glyph icon={Check} color="onTaxi" size={18} />
            ) : (
              <View style={[styles.dot, { backgroundColor: TAXI_COLORS[taxiType] }]} />
            )}
            <Typography
              variant="strong"
              color={isSelected ? 'onTaxi' : 'ink'}
              maxScale={isLargeText ? 1.3 : 1.1}
            >
              {t(`fares.taxiTypes.${taxiType}`)}
            </Typography>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: gap.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.xs,
    borderRadius: corner.control,
  },
  dot: { width: 12, height: 12, margin: 3, borderRadius: corner.pill },
});
