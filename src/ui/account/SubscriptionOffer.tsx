import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriver } from '@/hooks/useServices';
import type { Billing } from '@/services/account/ports';
import type { StoreProblem } from '@/services/account/subscription';
import { ActionButton } from '@/ui/components/ActionButton';
import { LoadFailure, Spinner } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { useAction } from '@/ui/interaction/useAction';

import { FooterProblem } from './FooterProblem';
import { PlanCard, usePlan } from './PlanCard';
import { UnconfirmedNotice } from './SubscriptionStatus';

export function SubscriptionOffer({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation();
  const { purchasePlan, restorePurchase } = useDriver().account.subscription;
  const { plan, reloadPlan } = usePlan(billing);
  const [problem, setProblem] = useState<StoreProblem | null>(null);

  const callStore = useAction(async (call: () => Promise<StoreProblem | null>) => {
    setProblem(null);
    setProblem(await call());
  });

  const footer = (
    <>
      {problem && <FooterProblem message={t(`subscription.problems.${problem}`)} />}
      {typeof plan === 'object' && (
        <ActionButton
          label={t('subscription.buy')}
          onPress={() => callStore.run(() => purchasePlan(plan.productId))}
          disabled={callStore.isBusy}
        />
      )}
      <ActionButton
        variant="secondary"
        label={t('subscription.restore')}
        onPress={() => callStore.run(restorePurchase)}
        disabled={callStore.isBusy}
      />
    </>
  );

  return (
    <Page title={t('subscription.title')} footer={footer}>
      <UnconfirmedNotice />
      {plan === 'loading' && <Spinner />}
      {plan === 'failed' && (
        <LoadFailure message={t('subscription.planFailed')} onRetry={reloadPlan} />
      )}
      {typeof plan === 'object' && <PlanCard plan={plan} />}
    </Page>
  );
}
