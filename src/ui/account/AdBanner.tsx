import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { selectBanner } from '@/core/account/banners';
import { pickText } from '@/core/contract/bilingual';
import { MINUTE_MS } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useDriver, usePorts } from '@/hooks/useServices';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, TAP_SIZE, usePalette } from '@/ui/theme';

import { useSubscription } from './useSubscription';

function BannerRow({ text, onPress }: { text: string; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const rowStyle = [styles.row, { borderColor: palette.line }];
  const content = (
    <>
      <View style={[styles.label, { borderColor: palette.quiet }]}>
        <Typography variant="caption" color="quiet" maxScale={1.15}>
          {t('subscription.adLabel')}
        </Typography>
      </View>
      {/* The row keeps its height under large text, which leaves the room to the driver's figures. */}
      <Typography variant="caption" color="quiet" maxScale={1.15} numberOfLines={2}>
        {text}
      </Typography>
    </>
  );
  return onPress ? (
    <Tappable role="link" testID="ad-banner" style={rowStyle} onPress={() => onPress()}>
      {content}
    </Tappable>
  ) : (
    <View accessible testID="ad-banner" style={rowStyle}>
      {content}
    </View>
  );
}

/** The operator's banner, or else the bundled one. Nothing for a driver who may be a subscriber. */
export function AdBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { openUrl } = usePorts();
  const { banners } = useStore(useDriver().account.banners);
  const banner = selectBanner(banners, useNow(MINUTE_MS));
  if (useSubscription().entitlement !== 'inactive') return null;

  if (!banner) {
    return (
      <BannerRow
        text={t('subscription.fallbackAd')}
        onPress={() => router.navigate('/settings/subscription')}
      />
    );
  }
  const { text, url } = banner;
  // A phone with no browser rejects, and an ad is not worth an error message.
  const openLink = url ? () => void openUrl(url).catch(() => undefined) : undefined;
  return <BannerRow text={pickText(text, locale)} onPress={openLink} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: gap.sm,
    height: TAP_SIZE,
    paddingHorizontal: gap.md,
    borderWidth: 1,
    borderRadius: corner.control,
  },
  label: { borderWidth: 1, borderRadius: corner.tag, paddingHorizontal: gap.xs },
});
