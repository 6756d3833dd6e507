import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncomeLine, Shift } from '@/core/contract/shift';
import { formatAmount } from '@/core/money';
import { useLogbook } from '@/hooks/useServices';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { useAnnouncement } from '@/ui/interaction/useAnnouncement';

/** Two lines at this scale fit beside the amount, so the keys never move under the thumb. */
const MAX_TEXT_SCALE = 1.1;

/** The latest fare with Undo. An undone fare stays here until the next, so it can be put back. */
export function LastFare({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { income } = useLogbook();
  const [undoneId, setUndoneId] = useState<string>();
  const line = shift.incomeLines.findLast(
    ({ id, deletedAt }) => deletedAt === null || id === undoneId,
  );
  const isUndone = Boolean(line?.deletedAt);
  const message =
    line &&
    t(isUndone ? 'home.removedFare' : 'home.lastFare', { amount: formatAmount(line.amountHkd) });
  useAnnouncement(message);

  const toggleFare = useAction(async ({ id, deletedAt }: IncomeLine) => {
    setUndoneId(id);
    await (deletedAt === null ? income.remove(shift.id, id) : income.restore(shift.id, id));
  });

  if (!line)
    return (
      <Typography variant="caption" color="quiet" maxScale={MAX_TEXT_SCALE}>
        {t('home.keypadHint')}
      </Typography>
    );
  return (
    <Tappable
      onPress={() => toggleFare.run(line)}
      disabled={toggleFare.isBusy}
      style={{ flexShrink: 1 }}
    >
      <Typography color={isUndone ? 'loss' : 'quiet'} maxScale={MAX_TEXT_SCALE}>
        {`${message} · `}
        <Typography variant="strong" color="link" maxScale={MAX_TEXT_SCALE}>
          {t(isUndone ? 'home.redo' : 'home.undo')}
        </Typography>
      </Typography>
    </Tappable>
  );
}
