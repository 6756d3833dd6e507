import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Shift } from '@/core/contract/shift';
import { useDriver } from '@/hooks/useServices';
import { AdBanner } from '@/ui/account/AdBanner';
import { NextBookingStrip } from '@/ui/bookings/NextBooking';
import { Inline } from '@/ui/components/Inline';
import { Page } from '@/ui/components/Page';
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';
import { Typography } from '@/ui/components/Typography';
import { GpsTripLink } from '@/ui/fares/gps/GpsTripLink';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { gap, TAP_SIZE } from '@/ui/theme';
import { WalletButton } from '@/ui/wallet/WalletButton';

import { FareKeypad } from './FareKeypad';
import { LastFare } from './LastFare';
import { OpenShiftCard } from './OpenShiftCard';

function KeypadAmount(): ReactElement {
  const text = useStore(useDriver().fares.keypadText);
  return (
    <Inline accessible aria-live="polite" style={styles.amount}>
      <Typography variant="figureSmall" color="quiet" maxScale={1.2}>
        $
      </Typography>
      <Typography variant="figureLarge" color={text ? 'ink' : 'quiet'} testID="keypad-amount">
        {text || '0'}
      </Typography>
    </Inline>
  );
}

/** The keypad keeps its place at the bottom. Only the part above it scrolls, where it must. */
export function OnShiftHome({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const isSettled = useIsSettled();
  const [isAmountMissing, setIsAmountMissing] = useState(false);
  return (
    <Page kind="tab" scrolls={false}>
      <ScrollView
        style={[styles.summary, !isSettled && styles.inert]}
        contentContainerStyle={styles.summaryContent}
      >
        <OpenShiftCard shift={shift} />
        <GpsTripLink />
        <TextScaleLimit>
          <Inline>
            <NextBookingStrip />
            <WalletButton />
          </Inline>
          <AdBanner />
        </TextScaleLimit>
      </ScrollView>
      <View style={styles.entry}>
        <Inline spread style={styles.amountLine}>
          <LastFare shift={shift} />
          {isAmountMissing ? (
            <Typography role="alert" variant="strong" color="loss" align="right" maxScale={1.1}>
              {t('home.amountMissing')}
            </Typography>
          ) : (
            <KeypadAmount />
          )}
        </Inline>
        <FareKeypad onAmountMissing={setIsAmountMissing} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  summaryContent: { paddingHorizontal: gap.lg, paddingTop: gap.sm, gap: gap.sm },
  inert: { pointerEvents: 'none' },
  entry: { flexGrow: 1000, maxHeight: 440, paddingHorizontal: gap.lg, paddingBottom: gap.sm },
  amountLine: { minHeight: TAP_SIZE + gap.xs, paddingHorizontal: gap.xs },
  amount: { alignItems: 'baseline', columnGap: gap.xs },
});
