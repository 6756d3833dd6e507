import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Shift } from '@/core/contract/shift';
import { formatHkd } from '@/core/money';
import { toShiftDraft, validateShiftDraft } from '@/core/shifts/shiftForm';
import { sumShifts } from '@/core/shifts/totals';
import { useDraft } from '@/hooks/useDraft';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useLogbook } from '@/hooks/useServices';
import { HandoverButton } from '@/ui/books/HandoverButton';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card, Divider } from '@/ui/components/Card';
import { FormPage } from '@/ui/components/FormPage';
import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { usePrompts } from '@/ui/components/Prompt';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';
import { gap } from '@/ui/theme';

import { ShiftFields } from './ShiftFields';
import { ShiftLines } from './ShiftLines';
import { TotalsBreakdown } from './TotalsBreakdown';
import { UndoStopButton } from './UndoStopButton';
import { useLongShiftCheck } from './useLongShiftCheck';

export function ShiftEditor({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const logbook = useLogbook();
  const { confirm } = usePrompts();
  const checkLongShift = useLongShiftCheck();
  const now = useNow();
  const form = useDraft(toShiftDraft(shift), (draft) => validateShiftDraft(draft, now));
  const leavePage = useLeaveGuard(form.isDirty);
  const totals = sumShifts([{ ...shift, ...form.draft }], now);

  async function saveShift(): Promise<void> {
    if (!form.isDirty) return leavePage();
    const submission = form.submit();
    if (!submission) return;
    const { values, changes } = submission;
    if ((changes.startAt || changes.endAt) && !(await checkLongShift(values))) return;
    await logbook.shifts.update(shift.id, changes);
    leavePage();
  }

  const deleteShift = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('shifts.deleteTitle'),
      message: t('shifts.deleteMessage', {
        fares: t('shifts.fareCount', { count: totals.fareCount }),
        income: formatHkd(totals.incomeHkd),
        expenses: formatHkd(totals.expensesHkd),
      }),
      label: t('common.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await logbook.shifts.remove(shift.id);
    leavePage();
  });

  return (
    <FormPage
      kind="stack"
      title={formatDay(shift.startAt)}
      saveLabel={t(form.isDirty ? 'common.save' : 'common.done')}
      hasProblems={form.hasProblems}
      accessory={!form.isDirty && <UndoStopButton shift={shift} now={now} />}
      onSave={saveShift}
    >
      <Card testID="shift-totals" style={{ paddingTop: gap.sm }}>
        <View>
          <Inline spread wrap>
            <Typography color="quiet">{t('shifts.net')}</Typography>
            <HandoverButton shift={shift} />
          </Inline>
          <MoneyFigure amountHkd={totals.netHkd} testID="shift-net" />
        </View>
        <Divider />
        <TotalsBreakdown totals={totals} />
      </Card>
      <ShiftLines shift={shift} />
      <SectionHeading>{t('shifts.details')}</SectionHeading>
      <ShiftFields form={form} shift={shift} />
      <ActionButton
        variant="danger"
        icon={Trash}
        label={t('shifts.delete')}
        onPress={deleteShift.run}
        isBusy={deleteShift.isBusy}
      />
    </FormPage>
  );
}
