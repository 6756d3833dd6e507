import { useState } from 'react';

import {
  quoteRideHail,
  rideHailRatesSchema,
  type RideHailDraft,
  type RideHailQuote,
} from '@/core/fares/rideHail';
import { useDriver } from '@/hooks/useServices';

export interface RideHailForm extends RideHailQuote {
  draft: RideHailDraft;
  change(edits: Partial<RideHailDraft>): void;
  hasSaveFailed: boolean;
}

/** Starts from the remembered rates, and stores them as they are typed. */
export function useRideHailForm(): RideHailForm {
  const { rideHailRates } = useDriver().fares;
  const [draft, setDraft] = useState<RideHailDraft>(() => ({
    ...rideHailRates.getState(),
    distance: '',
    hours: '',
  }));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function change(edits: Partial<RideHailDraft>): void {
    setDraft((current) => ({ ...current, ...edits }));
    const { distance, hours, ...rateEdits } = edits;
    if (Object.keys(rateEdits).length === 0) return;
    const rates = rideHailRatesSchema.parse({ ...draft, ...rateEdits });
    rideHailRates
      .update(() => rates)
      .then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
  }

  return { ...quoteRideHail(draft), draft, change, hasSaveFailed };
}
