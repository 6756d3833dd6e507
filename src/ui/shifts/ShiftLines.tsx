import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EXPENSE_KINDS,
  INCOME_METHODS,
  type ExpenseLine,
  type IncomeLine,
  type Shift,
} from '@/core/contract/shift';
import { useAppServices, useLogbook } from '@/hooks/useServices';
import type { LineDetails, LineRepository } from '@/repositories/lines';
import { announceSavedLine } from '@/services/account/spokenLines';
import { ActionButton } from '@/ui/components/ActionButton';
import { Columns } from '@/ui/components/Columns';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';

import { LineDialog } from './LineDialog';
import { LineList } from './LineList';

type Editing = { list: 'income'; line?: IncomeLine } | { list: 'expenses'; line?: ExpenseLine };

/** A shift's income and expenses. Each change is saved at once. */
export function ShiftLines({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const services = useAppServices();
  const showSaveError = useSaveErrorPrompt();
  const [editing, setEditing] = useState<Editing | null>(null);
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  async function removeLine(list: Editing['list'], lineId: string): Promise<void> {
    await logbook[list].remove(shift.id, lineId);
    setRemovedIds((ids) => [...ids, lineId]);
  }

  const lineId = editing?.line?.id;

  async function saveLine<Line>(
    repository: LineRepository<Line>,
    details: LineDetails<Line> & (LineDetails<IncomeLine> | LineDetails<ExpenseLine>),
  ): Promise<void> {
    if (lineId) await repository.update(shift.id, lineId, details);
    else await repository.add(shift.id, details);
    announceSavedLine(services, details);
  }

  const dialogProps = {
    initialAmountHkd: editing?.line?.amountHkd,
    onDelete: lineId ? () => removeLine(editing.list, lineId) : undefined,
    onClose: () => setEditing(null),
  };

  return (
    <>
      <Columns>
        <ActionButton
          variant="secondary"
          icon={Plus}
          label={t('shifts.addIncome')}
          onPress={() => setEditing({ list: 'income' })}
        />
        <ActionButton
          variant="secondary"
          icon={Minus}
          label={t('shifts.addExpense')}
          onPress={() => setEditing({ list: 'expenses' })}
        />
      </Columns>
      <LineList
        title={t('shifts.expenses')}
        emptyMessage={t('shifts.noExpenses')}
        lines={shift.expenseLines}
        removedIds={removedIds}
        onEdit={(line) => setEditing({ list: 'expenses', line })}
        onRestore={({ id }) => logbook.expenses.restore(shift.id, id).catch(showSaveError)}
      />
      <LineList
        title={t('shifts.income')}
        emptyMessage={t('shifts.noIncome')}
        lines={shift.incomeLines}
        removedIds={removedIds}
        onEdit={(line) => setEditing({ list: 'income', line })}
        onRestore={({ id }) => logbook.income.restore(shift.id, id).catch(showSaveError)}
      />
      {editing?.list === 'income' && (
        <LineDialog
          {...dialogProps}
          title={t(lineId ? 'shifts.editIncome' : 'shifts.addIncome')}
          categoryLabel={t('shifts.method')}
          categories={INCOME_METHODS}
          getCategoryName={(method) => t(`shifts.methods.${method}`)}
          initialCategory={editing.line?.method ?? 'cash'}
          onSave={(amountHkd, method) => saveLine(logbook.income, { amountHkd, method })}
        />
      )}
      {editing?.list === 'expenses' && (
        <LineDialog
          {...dialogProps}
          title={t(lineId ? 'shifts.editExpense' : 'shifts.addExpense')}
          categoryLabel={t('shifts.kind')}
          categories={EXPENSE_KINDS}
          getCategoryName={(kind) => t(`shifts.kinds.${kind}`)}
          initialCategory={editing.line?.kind ?? 'fuel'}
          onSave={(amountHkd, kind) => saveLine(logbook.expenses, { amountHkd, kind })}
        />
      )}
    </>
  );
}
