import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IncomeMethod } from '@/core/contract/shift';
import type { TaxiType } from '@/core/contract/vehicle';
import { parseAmount } from '@/core/money';
import { useDriver } from '@/hooks/useServices';
import { useTunnels } from '@/hooks/useTunnels';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { usePrompts } from '@/ui/components/Prompt';
import { useAction } from '@/ui/interaction/useAction';
import { useIsSettled } from '@/ui/interaction/useIsSettled';

import { MethodKeys } from '../MethodKeys';
import { InputTile } from '../FigureTiles';
import { useUndoableLog, type FareSource, type UndoableLog } from '../useUndoableLog';
import { useGpsTrip, type PricedTrip } from './useGpsTrip';

interface TripButtonProps extends Omit<ComponentProps<typeof ActionButton>, 'onPress'> {
  onPress(): Promise<void>;
}

/** Start and Stop take each other's place, so each ignores the second half of a double tap. */
function TripButton({ onPress, ...buttonProps }: TripButtonProps): ReactElement {
  const { t } = useTranslation();
  const { ask } = usePrompts();
  const isSettled = useIsSettled();
  const action = useAction(
    onPress,
    () => void ask({ title: t('gps.failedTitle'), message: t('gps.failedMessage') }),
  );
  return (
    <ActionButton {...buttonProps} onPress={action.run} isBusy={action.isBusy || !isSettled} />
  );
}

function StoppedActions({ trip, log }: { trip: PricedTrip; log: UndoableLog }): ReactElement {
  const { t } = useTranslation();
  const { ask } = usePrompts();
  const { gpsTrip } = useDriver().fares;
  const tunnels = useTunnels();
  const { phase, estimate, ...storedTrip } = trip;
  const amountText = trip.correctionText ?? estimate.totalHkd.toFixed(1);
  const amount = parseAmount(amountText);
  const source: FareSource = { clear: gpsTrip.clear, restore: () => gpsTrip.restore(storedTrip) };

  async function logTrip(method: IncomeMethod): Promise<void> {
    if (amount.ok) await log.logFare({ amountHkd: amount.value, method }, trip.id, source);
  }

  async function askResumeOrDiscard(): Promise<void> {
    const answer = await ask({
      title: t('gps.skipTitle'),
      choices: [
        { answer: 'resume', label: t('gps.resume') },
        { answer: 'discard', label: t('gps.discard'), variant: 'danger' },
      ],
    });
    if (answer === 'resume') await gpsTrip.resume(tunnels);
    if (answer === 'discard') await log.discardFare(source);
  }

  return (
    <>
      <Inline>
        <View style={{ flex: 1 }}>
          <InputTile
            label={t('gps.amountToLog')}
            value={amountText}
            onChange={(correctionText) => gpsTrip.edit({ correctionText })}
            error={amount.ok ? undefined : t(`problems.${amount.problem}`)}
            maxScale={1.15}
          />
        </View>
        <TripButton variant="link" label={t('gps.skip')} onPress={askResumeOrDiscard} />
      </Inline>
      <MethodKeys onLog={logTrip} />
    </>
  );
}

export function GpsActions({ taxiType }: { taxiType: TaxiType }): ReactElement {
  const { t } = useTranslation();
  const { gpsTrip } = useDriver().fares;
  const tunnels = useTunnels();
  const trip = useGpsTrip();
  const log = useUndoableLog();

  return (
    <>
      {!trip && log.undoRow}
      {!trip && (
        <TripButton
          icon={Play}
          label={t('gps.start')}
          onPress={() => gpsTrip.start(taxiType, tunnels)}
        />
      )}
      {trip?.phase === 'running' && (
        <TripButton icon={Square} label={t('gps.stop')} onPress={gpsTrip.stop} />
      )}
      {trip?.phase === 'interrupted' && (
        <>
          <TripButton variant="secondary" label={t('gps.endHere')} onPress={gpsTrip.stop} />
          <TripButton icon={Play} label={t('gps.resume')} onPress={() => gpsTrip.resume(tunnels)} />
        </>
      )}
      {trip?.phase === 'stopped' && <StoppedActions trip={trip} log={log} />}
    </>
  );
}
