import { useState } from 'react';

import type { FareTable } from '@/core/contract/fareTable';
import type { TaxiType } from '@/core/contract/vehicle';
import { createEstimate, NO_EXTRAS, type Estimate, type Extras } from '@/core/fares/estimate';
import {
  parseBlankAsZero,
  parseDistanceM,
  parseWaitingS,
  type ParsedInput,
} from '@/core/fares/inputs';
import { useNow } from '@/hooks/useNow';
import { useTunnels } from '@/hooks/useTunnels';

import { useFareTable } from '../useFareTable';

interface TaxiDraft {
  distance: string;
  waiting: string;
  extras: Extras;
}

export const BLANK_TAXI_DRAFT: TaxiDraft = { distance: '', waiting: '', extras: NO_EXTRAS };

export interface TaxiForm {
  draft: TaxiDraft;
  change(edits: Partial<TaxiDraft>): void;
  distanceM: ParsedInput;
  waitingS: ParsedInput;
  table: FareTable;
  /** Null until there is a distance, and while a value is invalid. */
  estimate: Estimate | null;
}

export function useTaxiForm(taxiType: TaxiType): TaxiForm {
  const [draft, setDraft] = useState(BLANK_TAXI_DRAFT);
  const table = useFareTable(taxiType, useNow());
  const tunnels = useTunnels();
  const distanceM = parseDistanceM(draft.distance);
  const waitingS = parseBlankAsZero(draft.waiting, parseWaitingS);
  const journey =
    distanceM.ok && waitingS.ok ? { distanceM: distanceM.value, waitingS: waitingS.value } : null;
  return {
    draft,
    change: (edits) => setDraft((current) => ({ ...current, ...edits })),
    distanceM,
    waitingS,
    table,
    estimate: journey && createEstimate(table, journey, draft.extras, tunnels),
  };
}
