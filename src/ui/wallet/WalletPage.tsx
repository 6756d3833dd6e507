import type { LucideIcon } from 'lucide-react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDriver } from '@/hooks/useServices';
import { Spinner } from '@/ui/components/BlankSlate';
import { Columns } from '@/ui/components/Columns';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Notice } from '@/ui/components/Notice';
import { Page } from '@/ui/components/Page';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { SlotTile } from './SlotTile';
import { useSlots } from './useSlots';

function Tip({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Inline>
      <Glyph icon={icon} color="quiet" />
      <Typography color="quiet">{text}</Typography>
    </Inline>
  );
}

export function WalletPage(): ReactElement {
  const { t } = useTranslation();
  const { codes } = useDriver().wallet;
  const statuses = Object.values(useSlots()).map(({ status }) => status);

  if (statuses.includes('loading'))
    return (
      <Page title={t('wallet.title')}>
        <Spinner />
      </Page>
    );
  return (
    <Page title={t('wallet.title')}>
      {statuses.includes('unreadable') && (
        <Notice
          message={t('wallet.unreadableMessage')}
          action={{ label: t('common.retry'), onPress: codes.load }}
        />
      )}
      <View style={styles.grid}>
        <Columns>
          <SlotTile scheme="fps" />
          <SlotTile scheme="payme" />
        </Columns>
        <Columns>
          <SlotTile scheme="alipay" />
          <SlotTile scheme="wechat" />
        </Columns>
      </View>
      <Tip icon={Lightbulb} text={t('wallet.keypadTip')} />
      <Tip icon={ShieldCheck} text={t('wallet.privacy')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { gap: gap.sm },
});
