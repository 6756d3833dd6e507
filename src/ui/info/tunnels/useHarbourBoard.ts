import { useStore } from 'zustand';

import type { InfoItemOf } from '@/core/contract/info';
import { listJourneyBoards, type Journey, type JourneyBoard } from '@/core/info/journeys';
import { useDriver } from '@/hooks/useServices';
import { useTunnels } from '@/hooks/useTunnels';

import { useInfoFormats } from '../useInfoFormats';

interface HarbourBoard {
  /** From the starting point that the driver last chose, else from the first of `boards`. */
  board: JourneyBoard | undefined;
  boards: JourneyBoard[];
  chooseOrigin(originCode: string): Promise<void>;
  getCrossingName(journey: Journey): string;
}

export function useHarbourBoard(items: readonly InfoItemOf<'tunnel'>[]): HarbourBoard {
  const { localize } = useInfoFormats();
  const { settings } = useDriver().info;
  const tunnels = useTunnels();
  const chosenCode = useStore(settings, (state) => state.journeyOriginCode);
  const boards = listJourneyBoards(items).harbourBoards;
  return {
    board: boards.find(({ originCode }) => originCode === chosenCode) ?? boards[0],
    boards,
    chooseOrigin: (journeyOriginCode) =>
      settings.update((current) => ({ ...current, journeyOriginCode })),
    getCrossingName: ({ tunnelId, title }) =>
      localize(tunnels.find(({ id }) => id === tunnelId)?.shortName ?? title),
  };
}
