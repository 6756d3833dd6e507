import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/core/contract/shift';
import { MINUTE_MS, toMillis } from '@/core/time';
import { useLogbook, useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { useAction } from '@/ui/interaction/useAction';
import { goBack } from '@/ui/shell/goBack';

const UNDO_WINDOW_MS = 30 * MINUTE_MS;

/** Reopens a shift that has just ended. A new shift instead would charge the rent a second time. */
export function UndoStopButton({ shift, now }: { shift: Shift; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const { shifts } = useLogbook();
  const isLatest = useRecords((state) => !state.openShift && state.shifts[0]?.id === shift.id);
  const reopenShift = useAction(() => shifts.update(shift.id, { endAt: null }).then(goBack));

  if (!isLatest || !shift.endAt || now - toMillis(shift.endAt) > UNDO_WINDOW_MS) return null;
  return (
    <ActionButton
      variant="link"
      icon={Undo2}
      label={t('shifts.undoStop')}
      onPress={reopenShift.run}
      isBusy={reopenShift.isBusy}
    />
  );
}
