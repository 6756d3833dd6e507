import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getHarbourSide, type JourneyBoard } from '@/core/info/journeys';
import { ActionButton } from '@/ui/components/ActionButton';
import { Dialog } from '@/ui/components/Dialog';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { useInfoFormats } from '../useInfoFormats';

interface OriginDialogProps {
  boards: readonly JourneyBoard[];
  selectedCode: string;
  onSelect(originCode: string): void;
  onDismiss(): void;
}

export function OriginDialog({
  boards,
  selectedCode,
  onSelect,
  onDismiss,
}: OriginDialogProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  return (
    <Dialog title={t('tunnelInfo.chooseOrigin')} onDismiss={onDismiss}>
      {[...new Set(boards.map(getHarbourSide))].map((side) => (
        <View key={side}>
          <SectionHeading>{t(`tunnelInfo.directionFrom.${side}`)}</SectionHeading>
          {boards
            .filter((board) => getHarbourSide(board) === side)
            .map(({ originCode, origin }) => {
              const isSelected = originCode === selectedCode;
              return (
                <Tappable
                  key={originCode}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => onSelect(originCode)}
                  style={styles.option}
                >
                  <Inline>
                    <Glyph
                      icon={isSelected ? CircleCheck : Circle}
                      color={isSelected ? 'ink' : 'quiet'}
                    />
                    <Typography variant={isSelected ? 'strong' : 'body'}>
                      {localize(origin)}
                    </Typography>
                  </Inline>
                </Tappable>
              );
            })}
        </View>
      ))}
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: gap.xs } });
