import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { validatePastShiftDraft, type PastShiftDraft } from '@/core/shifts/shiftForm';
import { suggestPastShiftTimes } from '@/core/shifts/shiftTimes';
import { findDefaultVehicle } from '@/core/vehicles';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { useDriver } from '@/hooks/useServices';
import { Columns } from '@/ui/components/Columns';
import { FormPage } from '@/ui/components/FormPage';
import { AmountInput } from '@/ui/components/LabelledInput';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';
import { ShiftFields } from '@/ui/shifts/ShiftFields';
import { useLongShiftCheck } from '@/ui/shifts/useLongShiftCheck';

export default function NewShiftRoute(): ReactElement {
  const { t } = useTranslation();
  const { records, logbook } = useDriver();
  const checkLongShift = useLongShiftCheck();
  const now = useNow();
  const [initialDraft] = useState((): PastShiftDraft => {
    const { shifts, vehicles } = records.getState();
    const vehicle = findDefaultVehicle(vehicles);
    return {
      ...suggestPastShiftTimes(
        shifts.find((shift) => shift.endAt !== null),
        now,
      ),
      vehicleId: vehicle?.id ?? null,
      note: '',
      incomeHkd: '',
      rentHkd: String(vehicle?.shiftRentHkd ?? ''),
      fuelHkd: '',
    };
  });
  const form = useDraft(initialDraft, (draft) => validatePastShiftDraft(draft, now));
  const leavePage = useLeaveGuard(form.isDirty);

  async function saveShift(): Promise<void> {
    const submission = form.submit();
    if (!submission || !(await checkLongShift(submission.values))) return;
    const id = await logbook.shifts.createPast(submission.values);
    leavePage(() => router.replace(`/shift/${id}`));
  }

  return (
    <FormPage title={t('shifts.addPast')} hasProblems={form.hasProblems} onSave={saveShift}>
      <AmountInput
        label={t('shifts.totalIncome')}
        hint={t('shifts.totalIncomeHint')}
        {...form.bind('incomeHkd')}
      />
      <Columns>
        <AmountInput label={t('shifts.kinds.rent')} {...form.bind('rentHkd')} />
        <AmountInput label={t('shifts.kinds.fuel')} {...form.bind('fuelHkd')} />
      </Columns>
      <ShiftFields form={form} />
    </FormPage>
  );
}
