import BadgeCheck from 'lucide-react-native/icons/badge-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { Card, Divider } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Glyph } from '@/ui/components/Glyph';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { useSubscription } from './useSubscription';

export function ActiveSubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { activePurchase, activeGrant } = useSubscription();
  const expiresAt = (activePurchase ?? activeGrant)?.expiresAt;
  return (
    <Card style={{ gap: gap.md }}>
      <Glyph icon={BadgeCheck} color="gain" size={40} />
      <Typography role="status" variant="heading">
        {t('subscription.activeTitle')}
      </Typography>
      <Typography>{t('subscription.activeMessage')}</Typography>
      <Divider />
      {expiresAt ? (
        <FigureLine label={t('subscription.validUntil')} figure={formatDate(expiresAt)} />
      ) : null}
      <Typography variant="caption" color="quiet">
        {t(activePurchase ? 'subscription.renewal' : 'subscription.granted')}
      </Typography>
    </Card>
  );
}

export function UnconfirmedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isUnconfirmed } = useSubscription();
  return isUnconfirmed ? <Notice icon={WifiOff} message={t('subscription.unconfirmed')} /> : null;
}
