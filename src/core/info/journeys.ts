import type { Bilingual } from '../contract/bilingual';
import type { InfoItemOf } from '../contract/info';
import { sortByKeys } from './sorting';

export type Journey = Extract<InfoItemOf<'tunnel'>, { type: 'journey' }>;

/** The journey times of one roadside indicator. */
export interface JourneyBoard {
  originCode: string;
  origin: Bilingual;
  journeys: Journey[];
}

/** From west to east. */
const HARBOUR_DESTINATIONS = ['WH', 'CH', 'EH'];

function groupByOrigin(journeys: Journey[]): JourneyBoard[] {
  const boards = new Map<string, JourneyBoard>();
  for (const journey of journeys) {
    const { originCode, origin } = journey;
    const board = boards.get(originCode) ?? { originCode, origin, journeys: [] };
    board.journeys.push(journey);
    boards.set(originCode, board);
  }
  return [...boards.values()];
}

/** `harbourBoards` compare two or three harbour crossings, those with all three first. */
export function listJourneyBoards(items: readonly InfoItemOf<'tunnel'>[]): {
  harbourBoards: JourneyBoard[];
  otherBoards: JourneyBoard[];
} {
  const journeys = items.filter((item) => item.type === 'journey');
  const crossings = HARBOUR_DESTINATIONS.flatMap((code) =>
    journeys.filter((journey) => journey.destinationCode === code),
  );
  const harbourBoards = sortByKeys(
    groupByOrigin(crossings).filter((board) => board.journeys.length > 1),
    (board) => [-board.journeys.length, board.originCode],
  );
  const compared = new Set(harbourBoards.flatMap((board) => board.journeys));
  const others = journeys.filter((journey) => !compared.has(journey));
  return { harbourBoards, otherBoards: groupByOrigin(others) };
}

/** The Transport Department's indicator codes start with H on Hong Kong Island. */
export function getHarbourSide({ originCode }: JourneyBoard): 'island' | 'kowloon' {
  return originCode.startsWith('H') ? 'island' : 'kowloon';
}

/** More than one in a tie, and none where no journey has a time. */
export function findFastestJourneys({ journeys }: JourneyBoard): Journey[] {
  const minMinutes = Math.min(...journeys.map((journey) => journey.minutes ?? Infinity));
  return journeys.filter((journey) => journey.minutes === minMinutes);
}
