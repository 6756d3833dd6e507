import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { pickText } from '@/core/contract/bilingual';
import type { Extras } from '@/core/fares/estimate';
import { sumTolls, toggleTunnel } from '@/core/fares/tolls';
import { formatAmount, subtractHkd } from '@/core/money';
import type { Trip } from '@/core/trip/trip';
import { useFormats } from '@/hooks/useFormats';
import { useDriver } from '@/hooks/useServices';
import { useTunnels } from '@/hooks/useTunnels';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { RoundButton } from '@/ui/components/RoundButton';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

interface TollOffersProps {
  trip: Trip;
  onChangeExtras(extras: Extras): void;
}

/** One offer for each tolled tunnel that the trip seems to have passed and that is not yet charged. */
export function TollOffers({
  trip: { extras, offeredTunnelIds },
  onChangeExtras,
}: TollOffersProps): ReactElement[] {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const palette = usePalette();
  const { gpsTrip } = useDriver().fares;
  const tunnels = useTunnels();

  return tunnels
    .filter(({ id }) => offeredTunnelIds.includes(id) && !extras.tolls.tunnelIds.includes(id))
    .map((tunnel) => {
      const tolls = toggleTunnel(extras.tolls, tunnel, tunnels);
      const addedHkd = subtractHkd(sumTolls(tolls, tunnels), sumTolls(extras.tolls, tunnels));
      const answered = { offeredTunnelIds: offeredTunnelIds.filter((id) => id !== tunnel.id) };
      return (
        <Inline
          key={tunnel.id}
          wrap
          style={[styles.offer, { backgroundColor: palette.cautionGround }]}
        >
          <Typography
            role="alert"
            variant="strong"
            color="caution"
            maxScale={1.4}
            style={styles.question}
          >
            {t('gps.tollQuestion', { tunnel: pickText(tunnel.shortName, locale) })}
          </Typography>
          <Inline>
            <ActionButton
              variant="pill"
              label={
                addedHkd > 0
                  ? t('gps.addToll', { amount: formatAmount(addedHkd) })
                  : t('common.add')
              }
              onPress={() => {
                onChangeExtras({ ...extras, tolls });
                gpsTrip.edit(answered);
              }}
              style={{ backgroundColor: palette.card }}
            />
            <RoundButton
              icon={X}
              label={t('gps.dismissToll')}
              onPress={() => gpsTrip.edit(answered)}
            />
          </Inline>
        </Inline>
      );
    });
}

const styles = StyleSheet.create({
  offer: {
    justifyContent: 'flex-end',
    rowGap: gap.sm,
    borderRadius: corner.card,
    padding: gap.sm,
    paddingLeft: gap.lg,
  },
  question: { flexGrow: 1, flexBasis: 110 },
});
