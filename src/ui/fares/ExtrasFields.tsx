import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Extras } from '@/core/fares/estimate';
import { sumTolls } from '@/core/fares/tolls';
import { formatAmount } from '@/core/money';
import { useTunnels } from '@/hooks/useTunnels';
import { Columns } from '@/ui/components/Columns';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

import { CheckRow } from './CheckRow';
import { CountTile } from './FigureTiles';
import { TollPicker } from './TollPicker';

interface ExtrasFieldsProps {
  value: Extras;
  onChange(extras: Extras): void;
}

export function ExtrasFields({ value, onChange }: ExtrasFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingTolls, setIsPickingTolls] = useState(false);
  const tollsHkd = sumTolls(value.tolls, useTunnels());
  const tileStyle = [styles.tile, { backgroundColor: usePalette().card }];
  const change = (changes: Partial<Extras>): void => onChange({ ...value, ...changes });

  return (
    <>
      <Columns>
        <CountTile
          label={t('fares.baggage')}
          value={value.baggageCount}
          onChange={(baggageCount) => change({ baggageCount })}
        />
        <CountTile
          label={t('fares.animals')}
          value={value.animalCount}
          onChange={(animalCount) => change({ animalCount })}
        />
      </Columns>
      <Columns>
        <CheckRow
          label={t('fares.booked')}
          isChecked={value.isBooked}
          onPress={() => change({ isBooked: !value.isBooked })}
          style={tileStyle}
        />
        <Tappable onPress={() => setIsPickingTolls(true)} style={tileStyle} testID="tolls">
          <Inline>
            <Typography variant="strong" color="link" style={styles.tollsLabel}>
              {t('tolls.title')}
            </Typography>
            {tollsHkd > 0 && (
              <Typography variant="figureSmall">{`$${formatAmount(tollsHkd)}`}</Typography>
            )}
            <Glyph icon={ChevronRight} color="link" size={18} />
          </Inline>
        </Tappable>
      </Columns>
      {isPickingTolls && (
        <TollPicker
          value={value.tolls}
          onChange={(tolls) => change({ tolls })}
          onClose={() => setIsPickingTolls(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: corner.card, paddingLeft: gap.lg, paddingRight: gap.sm },
  tollsLabel: { flexGrow: 1 },
});
