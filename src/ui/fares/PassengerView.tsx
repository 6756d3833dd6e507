import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Estimate } from '@/core/fares/estimate';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card, CardList } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { listBreakdownLines } from './breakdownLines';
import { Overlay } from './Overlay';

interface PassengerViewProps {
  estimate: Estimate;
  onClose(): void;
}

/** The breakdown in both languages, large enough to read from the back seat. */
export function PassengerView({ estimate, onClose }: PassengerViewProps): ReactElement {
  const { i18n } = useTranslation();
  const { table, journey, totalHkd } = estimate;
  const englishLines = listBreakdownLines(estimate, i18n, 'en');
  const joinLanguages = (translate: (t: TFunction) => string, separator: string): string =>
    [translate(i18n.getFixedT('zh-Hant')), translate(i18n.getFixedT('en'))].join(separator);
  const describeJourney = (t: TFunction): string =>
    t('passengerView.journey', {
      taxiType: t(`vehicles.types.${table.taxiType}`),
      km: journey.distanceM / 1000,
      minutes: Math.ceil(journey.waitingS / 60),
    });

  return (
    <Overlay
      title={joinLanguages((t) => t('passengerView.title'), ' ')}
      footer={
        <ActionButton
          variant="secondary"
          label={joinLanguages((t) => t('common.close'), ' ')}
          onPress={onClose}
        />
      }
      onDismiss={onClose}
    >
      <Card style={styles.total}>
        <MoneyFigure amountHkd={totalHkd} isHero fixedDecimal testID="passenger-total" />
        <Typography color="quiet" align="center" maxScale={1.1}>
          {joinLanguages(describeJourney, '\n')}
        </Typography>
      </Card>
      <CardList>
        {listBreakdownLines(estimate, i18n, 'zh-Hant').map(({ label, figure }, index) => (
          <Inline key={index} accessible style={styles.line}>
            <View style={styles.labels}>
              <Typography variant="heading" maxScale={1.1}>
                {label}
              </Typography>
              <Typography maxScale={1.1}>{englishLines[index]?.label}</Typography>
            </View>
            <Typography variant="figureKey">{figure}</Typography>
          </Inline>
        ))}
      </CardList>
      <Typography color="quiet" align="center" maxScale={1.1}>
        {joinLanguages((t) => t('fares.disclaimer'), '\n')}
      </Typography>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: 0 },
  line: { paddingVertical: gap.xs },
  labels: { flex: 1 },
});
