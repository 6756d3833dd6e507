import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { IncomeLine } from '@/core/contract/shift';
import { formatHkd } from '@/core/money';
import { MINUTE_MS } from '@/core/time';
import { useDriver, usePorts } from '@/hooks/useServices';
import type { LineDetails } from '@/repositories/lines';
import { isWalletEmpty } from '@/services/wallet/codeStore';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { useLogFare } from '@/ui/shifts/useLogFare';

/** Any later, the message could be mistaken for the next trip's. */
const UNDO_TIMEOUT_MS = 5 * MINUTE_MS;

/** The form or trip that a fare comes from. */
export interface FareSource {
  clear(): void | Promise<void>;
  restore(): void | Promise<void>;
}

interface UndoOffer {
  message: string;
  undo(): Promise<void>;
}

export interface UndoableLog {
  /** Logs the fare and clears `source`, unless the driver cancels. A QR fare then shows the code. */
  logFare(fare: LineDetails<IncomeLine>, lineId: string, source: FareSource): Promise<void>;
  discardFare(source: FareSource): Promise<void>;
  /** Says what was last done, with Undo. Null when there is nothing to undo. */
  undoRow: ReactElement | null;
}

function UndoRow({ message, undo }: UndoOffer): ReactElement {
  const { t } = useTranslation();
  const action = useAction(undo);
  const isSettled = useIsSettled();
  return (
    <Inline spread>
      <Typography role="status" variant="strong" color="gain" maxScale={1.2}>
        {message}
      </Typography>
      <ActionButton
        variant="link"
        label={t('home.undo')}
        onPress={action.run}
        isBusy={!isSettled}
      />
    </Inline>
  );
}

export function useUndoableLog(): UndoableLog {
  const { t } = useTranslation();
  const { records, logbook, wallet } = useDriver();
  const { clock } = usePorts();
  const logToShift = useLogFare();
  const [offer, setOffer] = useState<UndoOffer | null>(null);
  useEffect(() => {
    if (offer) return clock.schedule(() => setOffer(null), UNDO_TIMEOUT_MS);
  }, [offer, clock]);

  async function removeLine(lineId: string): Promise<void> {
    const shift = records
      .getState()
      .shifts.find(({ incomeLines }) =>
        incomeLines.some((line) => line.id === lineId && line.deletedAt === null),
      );
    if (shift) await logbook.income.remove(shift.id, lineId);
  }

  async function clearWithUndo(
    source: FareSource,
    message: string,
    lineId?: string,
  ): Promise<void> {
    await source.clear();
    setOffer({
      message,
      async undo() {
        if (lineId) await removeLine(lineId);
        await source.restore();
        setOffer(null);
      },
    });
  }

  return {
    async logFare(fare, lineId, source) {
      Keyboard.dismiss();
      if (!(await logToShift(fare, lineId))) return;
      const message = t('fares.logged', {
        amount: formatHkd(fare.amountHkd),
        method: t(`shifts.methods.${fare.method}`),
      });
      await clearWithUndo(source, message, lineId);
      if (fare.method === 'qr' && !isWalletEmpty(wallet.codes.getState())) {
        const params = { scheme: wallet.lastUsedScheme.getState(), amount: fare.amountHkd };
        router.navigate({ pathname: '/wallet/[scheme]', params });
      }
    },
    discardFare: (source) => clearWithUndo(source, t('fares.discarded')),
    undoRow: offer && <UndoRow {...offer} />,
  };
}
