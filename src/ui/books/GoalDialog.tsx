import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SHIFTS_PER_WEEK, monthlyGoalSchema, type MonthlyGoal } from '@/core/books/goal';
import { parseAmount } from '@/core/money';
import { useDriver } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { CountInput } from '@/ui/components/CountInput';
import { Dialog } from '@/ui/components/Dialog';
import { DialogActions } from '@/ui/components/DialogActions';
import { AmountInput } from '@/ui/components/LabelledInput';
import { useAction, useSaveErrorMessage } from '@/ui/interaction/useAction';

const DEFAULT_SHIFTS_PER_WEEK = 6;

interface GoalDialogProps {
  goal: MonthlyGoal | null;
  onClose(): void;
}

export function GoalDialog({ goal, onClose }: GoalDialogProps): ReactElement {
  const { t } = useTranslation();
  const { books } = useDriver();
  const getSaveErrorMessage = useSaveErrorMessage();
  const [amountText, setAmountText] = useState(String(goal?.netHkd ?? ''));
  const [shiftsPerWeek, setShiftsPerWeek] = useState(
    goal?.shiftsPerWeek ?? DEFAULT_SHIFTS_PER_WEEK,
  );
  const [error, setError] = useState<string>();

  const storeGoal = useAction(
    (nextGoal: MonthlyGoal | null) => books.goal.update(() => nextGoal).then(onClose),
    (failure) => setError(getSaveErrorMessage(failure)),
  );

  function saveGoal(): void {
    const amount = parseAmount(amountText);
    if (!amount.ok) return setError(t(`problems.${amount.problem}`));
    const parsed = monthlyGoalSchema.safeParse({ netHkd: amount.value, shiftsPerWeek });
    if (parsed.success) storeGoal.run(parsed.data);
    else setError(t('goal.mustBePositive'));
  }

  return (
    <Dialog
      title={t('goal.title')}
      onDismiss={onClose}
      footer={<DialogActions onConfirm={saveGoal} onDismiss={onClose} isBusy={storeGoal.isBusy} />}
    >
      <AmountInput
        label={t('goal.amount')}
        value={amountText}
        onChange={setAmountText}
        error={error}
        autoFocus={!goal}
        onSubmitEditing={saveGoal}
      />
      <CountInput
        label={t('goal.shiftsPerWeek')}
        value={shiftsPerWeek}
        min={1}
        max={MAX_SHIFTS_PER_WEEK}
        onChange={setShiftsPerWeek}
      />
      {goal && (
        <ActionButton
          variant="danger"
          label={t('goal.remove')}
          onPress={() => storeGoal.run(null)}
        />
      )}
    </Dialog>
  );
}
