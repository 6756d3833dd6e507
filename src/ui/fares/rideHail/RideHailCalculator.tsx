import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRICE_MODES, type RideHailField } from '@/core/fares/rideHail';
import { formatAmount, subtractHkd } from '@/core/money';
import { SaveAsBookingPriceButton } from '@/ui/bookings/SaveAsBookingPriceButton';
import { Card } from '@/ui/components/Card';
import { Columns } from '@/ui/components/Columns';
import { FigureLine } from '@/ui/components/FigureLine';
import { Notice } from '@/ui/components/Notice';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { Typography } from '@/ui/components/Typography';

import { describeProblem } from '../describeProblem';
import { InputTile } from '../FigureTiles';
import { TotalRow } from '../TotalRow';
import { LogPriceButton } from './LogPriceButton';
import type { RideHailForm } from './useRideHailForm';

export function RideHailCalculator({ form }: { form: RideHailForm }): ReactElement {
  const { t } = useTranslation();
  const { draft, change, fields, price } = form;

  const renderInput = (field: RideHailField, unit?: string): ReactElement => (
    <InputTile
      key={field}
      label={t(`rideHail.fields.${field}`)}
      unit={unit}
      value={draft[field]}
      onChange={(text) => change({ [field]: text })}
      error={describeProblem(t, fields[field])}
    />
  );

  return (
    <>
      <OptionGroup
        label={t('rideHail.mode')}
        hidesLabel
        columnCount={2}
        options={PRICE_MODES}
        getLabel={(mode) => t(`rideHail.modes.${mode}`)}
        value={draft.mode}
        onChange={(mode) => change({ mode })}
      />
      {draft.mode === 'fixed' ? (
        <>
          {renderInput('distance', t('fares.km'))}
          <Columns>
            {renderInput('baseFare')}
            {renderInput('kmRate')}
          </Columns>
        </>
      ) : (
        <>
          {renderInput('hours', t('rideHail.hourUnit'))}
          <Columns>
            {renderInput('hourlyRate')}
            {renderInput('minimumHours', t('rideHail.hourUnit'))}
          </Columns>
        </>
      )}
      {form.hasSaveFailed && <Notice message={t('common.saveFailedMessage')} />}
      <Card testID="breakdown">
        {price && price.baseHkd > 0 && (
          <FigureLine label={t('rideHail.fields.baseFare')} figure={formatAmount(price.baseHkd)} />
        )}
        {price && (
          <FigureLine
            label={t(`rideHail.charges.${price.isMinimum ? 'minimum' : draft.mode}`, {
              quantity: price.quantity,
              rate: formatAmount(price.rateHkd),
            })}
            figure={formatAmount(subtractHkd(price.totalHkd, price.baseHkd))}
          />
        )}
        <Typography variant="caption" color="quiet">
          {t('rideHail.ratesRemembered')}
        </Typography>
      </Card>
      <LogPriceButton form={form} />
    </>
  );
}

export function RideHailActions({ form }: { form: RideHailForm }): ReactElement {
  const { t } = useTranslation();
  const { price, draft } = form;
  return (
    <>
      <TotalRow
        label={t('rideHail.price')}
        hint={price ? undefined : t(`rideHail.hints.${draft.mode}`)}
        amountHkd={price?.totalHkd}
      />
      {price && <SaveAsBookingPriceButton priceHkd={price.totalHkd} priceMode={draft.mode} />}
    </>
  );
}
