import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseAmount } from '@/core/money';
import { ActionButton } from '@/ui/components/ActionButton';
import { Dialog } from '@/ui/components/Dialog';
import { DialogActions } from '@/ui/components/DialogActions';
import { AmountInput } from '@/ui/components/LabelledInput';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { useAction, useSaveErrorMessage } from '@/ui/interaction/useAction';

interface LineDialogProps<Category extends string> {
  title: string;
  categoryLabel: string;
  categories: readonly Category[];
  getCategoryName(category: Category): string;
  initialCategory: Category;
  initialAmountHkd?: number;
  onSave(amountHkd: number, category: Category): Promise<unknown>;
  onDelete?(): Promise<unknown>;
  onClose(): void;
}

/** Edits one amount with its income method or expense kind. */
export function LineDialog<Category extends string>(
  props: LineDialogProps<Category>,
): ReactElement {
  const { title, onSave, onDelete, onClose } = props;
  const { t } = useTranslation();
  const getSaveErrorMessage = useSaveErrorMessage();
  const [amountText, setAmountText] = useState(String(props.initialAmountHkd ?? ''));
  const [category, setCategory] = useState(props.initialCategory);
  const [error, setError] = useState<string>();

  const writeAndClose = useAction(
    (write: () => Promise<unknown>) => write().then(onClose),
    (failure) => setError(getSaveErrorMessage(failure)),
  );

  function saveLine(): void {
    const amount = parseAmount(amountText);
    if (amount.ok) writeAndClose.run(() => onSave(amount.value, category));
    else setError(t(`problems.${amount.problem}`));
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      footer={
        <DialogActions onConfirm={saveLine} onDismiss={onClose} isBusy={writeAndClose.isBusy} />
      }
    >
      <AmountInput
        label={t('shifts.amount')}
        value={amountText}
        onChange={setAmountText}
        error={error}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={saveLine}
      />
      <OptionGroup<Category>
        label={props.categoryLabel}
        hidesLabel
        columnCount={3}
        options={props.categories}
        getLabel={props.getCategoryName}
        value={category}
        onChange={setCategory}
      />
      {onDelete && (
        <ActionButton
          variant="danger"
          label={t('common.delete')}
          onPress={() => writeAndClose.run(onDelete)}
        />
      )}
    </Dialog>
  );
}
