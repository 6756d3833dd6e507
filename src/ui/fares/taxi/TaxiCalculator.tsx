import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Columns } from '@/ui/components/Columns';

import { Breakdown } from '../Breakdown';
import { describeProblem } from '../describeProblem';
import { ExtrasFields } from '../ExtrasFields';
import { MethodKeys } from '../MethodKeys';
import { TaxiTypePicker } from '../TaxiTypePicker';
import { InputTile } from '../FigureTiles';
import { TotalRow } from '../TotalRow';
import type { TaxiTypeChoice } from '../useFareTable';
import { useUndoableLog, type FareSource } from '../useUndoableLog';
import { BLANK_TAXI_DRAFT, type TaxiForm } from './useTaxiForm';

interface TaxiCalculatorProps {
  form: TaxiForm;
  taxiType: TaxiTypeChoice;
}

export function TaxiCalculator({ form, taxiType }: TaxiCalculatorProps): ReactElement {
  const { t } = useTranslation();
  const { draft, change } = form;
  return (
    <>
      <TaxiTypePicker {...taxiType} />
      <Columns>
        <InputTile
          label={t('fares.distance')}
          unit={t('fares.km')}
          value={draft.distance}
          onChange={(distance) => change({ distance })}
          error={describeProblem(t, form.distanceM)}
        />
        <InputTile
          label={t('fares.waiting')}
          unit={t('fares.minutes')}
          value={draft.waiting}
          onChange={(waiting) => change({ waiting })}
          error={describeProblem(t, form.waitingS)}
        />
      </Columns>
      <ExtrasFields value={draft.extras} onChange={(extras) => change({ extras })} />
      <Breakdown table={form.table} estimate={form.estimate} />
      {form.estimate && (
        <ActionButton
          variant="link"
          label={t('fares.clear')}
          onPress={() => change(BLANK_TAXI_DRAFT)}
        />
      )}
    </>
  );
}

export function TaxiActions({ form }: { form: TaxiForm }): ReactElement {
  const { t } = useTranslation();
  const { uuid } = usePorts();
  const { logFare, undoRow } = useUndoableLog();
  const { draft, change, estimate } = form;
  const source: FareSource = {
    clear: () => change(BLANK_TAXI_DRAFT),
    restore: () => change(draft),
  };

  if (undoRow && draft.distance === '') return undoRow;
  const missingHint =
    draft.distance.trim() === '' ? t('fares.enterDistance') : t('fares.checkFields');
  return (
    <>
      <TotalRow
        label={t('fares.estimate')}
        hint={estimate ? t('fares.logHint') : missingHint}
        amountHkd={estimate?.totalHkd}
        fixedDecimal
      />
      {estimate && (
        <MethodKeys
          onLog={(method) => logFare({ amountHkd: estimate.totalHkd, method }, uuid(), source)}
        />
      )}
    </>
  );
}
