import Check from 'lucide-react-native/icons/check';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Billing, Plan } from '@/services/account/ports';
import { Card, Divider } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

type PlanState = Plan | 'loading' | 'failed';

export function usePlan(billing: Billing): { plan: PlanState; reloadPlan(): void } {
  const [plan, setPlan] = useState<PlanState>('loading');
  const loadPlan = useCallback(() => {
    billing.getPlan().then(setPlan, () => setPlan('failed'));
  }, [billing]);
  useEffect(loadPlan, [loadPlan]);
  return {
    plan,
    reloadPlan() {
      setPlan('loading');
      loadPlan();
    },
  };
}

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Typography variant="heading">{t('subscription.planName')}</Typography>
      <Inline accessible wrap style={styles.price}>
        <Typography variant="figureLarge">{plan.displayPrice}</Typography>
        <Typography color="quiet">{t(`subscription.periods.${plan.period}`)}</Typography>
      </Inline>
      <Divider />
      {[t('subscription.noAds'), t('subscription.toolsStayFree')].map((benefit) => (
        <Inline key={benefit}>
          <Glyph icon={Check} color="gain" />
          <Typography>{benefit}</Typography>
        </Inline>
      ))}
      <Typography variant="caption" color="quiet">
        {t('subscription.renewal')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: gap.md },
  price: { alignItems: 'baseline' },
});
