import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatAmount } from '@/core/money';
import { excludeDeleted } from '@/core/shifts/totals';
import { useAppServices, useDriver } from '@/hooks/useServices';
import { ExportEverythingButton } from '@/ui/books/ExportEverythingButton';
import { Card, Divider } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';

import { useSubscription } from './useSubscription';

/** Counts what deleting the account erases. It needs the history loaded. */
export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const { records, sync, wallet } = useDriver();
  const email = useStore(useAppServices().session, (state) => state.account?.email);
  const isRestoring = useStore(sync, (state) => state.isRestoring);
  const { shifts, bookings, vehicles } = useStore(records);
  const slots = Object.values(useStore(wallet.codes));
  const { activePurchase } = useSubscription();
  const counts = [
    ['shifts', shifts.length],
    ['fares', shifts.reduce((total, shift) => total + excludeDeleted(shift.incomeLines).length, 0)],
    ['bookings', bookings.length],
    ['vehicles', vehicles.length],
    ['qrCodes', slots.filter((slot) => slot.code).length],
  ] as const;

  return (
    <>
      <Typography>{t('deletion.intro', { email })}</Typography>
      {activePurchase && <Notice message={t('deletion.storeKeepsCharging')} />}
      <Card>
        {counts.map(([name, count]) => (
          <FigureLine
            key={name}
            label={t(`deletion.counts.${name}`)}
            figure={formatAmount(count)}
            testID={`deletion-count-${name}`}
          />
        ))}
        <Divider />
        <Typography color="quiet">{t('deletion.alsoErased')}</Typography>
      </Card>
      {isRestoring && <Notice message={t('deletion.stillRestoring')} />}
      {shifts.length > 0 && (
        <Card>
          <Typography>{t('deletion.keepRecords')}</Typography>
          <ExportEverythingButton />
        </Card>
      )}
    </>
  );
}
