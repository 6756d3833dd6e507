import { MAX_ADDRESS_LENGTH } from '../contract/booking';
import { consumeSectionTexts, type Section } from './labels';
import { foldVariants, HAN, pattern } from './patterns';
import { endsLikePlace, isAirport, isKnownPlace } from './places';
import { chooseFirst, NOT_FOUND, type Reading } from './reading';
import { readPhrases, type Phrase } from './routePhrases';
import { MASKS, type Scanner } from './scanner';

export interface Route {
  pickup: Reading<string>;
  dropoff: Reading<string>;
}

type Role = keyof Route | 'via' | 'unassigned';

/** Separators that also occur inside one address, tried in this order. */
const WEAK_SEPARATORS = [/ [-~]+ /, /(?<!\d)[-~]+|[-~]+(?!\d)/, /(?<![a-z]) (?![a-z])/i];
const ARRIVAL_BEFORE = pattern`${MASKS.clock} ?到 ?$`;
const CHINESE_TEXT = pattern`${HAN}`;

export function readLabelledRoute(scanner: Scanner, sections: Section[]): Route {
  const [pickups = [], dropoffs = []] = (['pickup', 'dropoff'] as const).map((label) =>
    consumeSectionTexts(scanner, sections, label)
      .filter((address) => address.length <= MAX_ADDRESS_LENGTH)
      .flatMap((address) => address.split('→').map((stop) => stop.trim()))
      .filter((address) => address !== ''),
  );
  // `地點: 旺角→機場` has both ends under one label.
  const lastStop = dropoffs.length === 0 && pickups.length > 1 ? pickups.splice(-1) : [];
  return {
    pickup: chooseFirst(pickups),
    dropoff: chooseFirst([...dropoffs, ...lastStop].reverse()),
  };
}

function getRole({ cueBefore, cueAfter }: Phrase): Role {
  if (cueBefore === 'via') return 'via';
  if (cueAfter === 'alightHere' || cueBefore === 'arrow') return 'dropoff';
  if (cueAfter === 'boardHere' || cueBefore === 'from') return 'pickup';
  if (cueBefore === 'to') return 'dropoff';
  return cueAfter === 'to' || cueAfter === 'arrow' || cueAfter === 'via' ? 'pickup' : 'unassigned';
}

/** Splits `旺角-機場` or `旺角 機場` where both halves are known places. */
function splitPlacePair(address: string): string[] {
  const pair = WEAK_SEPARATORS.map((separator) => address.split(separator)).find(
    (parts) => parts.length >= 2 && parts.every((part) => isKnownPlace(foldVariants(part))),
  );
  return pair?.slice(0, 2).map((part) => part.trim()) ?? [address];
}

function createGuess(address: string | undefined): Reading<string> {
  return address === undefined ? NOT_FOUND : { value: address, isDoubtful: true };
}

/** The airport's name in the script of the message. */
function getAirportName(message: string): string {
  if (message.includes('机')) return '机场';
  return CHINESE_TEXT.test(message) ? '機場' : 'Airport';
}

/** Fills the ends that `labelled` lacks from the text that no other reader has consumed. */
export function readRoute(scanner: Scanner, labelled: Route, hasFlight: boolean): Route {
  const { phrases, cues } = readPhrases(scanner);
  const listPhrases = (role: Role): Phrase[] => phrases.filter((item) => getRole(item) === role);

  function chooseAddress(candidates: Phrase[]): Reading<string> {
    const known = candidates.filter(({ isKnown }) => isKnown);
    if (known.length === 0) return createGuess(candidates.map(scanner.getSource)[0]);
    // The trip ends at the last stop of 中環→旺角→機場.
    const isStop = ({ cueBefore, cueAfter }: Phrase): boolean =>
      cueBefore !== null && cueBefore !== 'from' && cueBefore === cueAfter;
    const ordered = [...known.filter((phrase) => !isStop(phrase)), ...known.filter(isStop)];
    const { value, isDoubtful } = chooseFirst(ordered.map(scanner.getSource));
    return { value, isDoubtful: isDoubtful || !endsLikePlace(foldVariants(value ?? '')) };
  }

  const pickups = listPhrases('pickup');
  const dropoffs = listPhrases('dropoff');
  // In 沙田去機場接人, the second place is the destination although 接 follows it.
  if (dropoffs.length === 0 && pickups[1]?.cueBefore === 'to')
    dropoffs.push(...pickups.splice(1, 1));
  // In 八點到西九龍站，送我去迪士尼, the first place is where the passenger arrives.
  const isArrival = ({ start }: Phrase): boolean =>
    ARRIVAL_BEFORE.test(scanner.getContext({ start, end: start }).before);
  if (pickups.length === 0 && dropoffs.length > 1 && dropoffs.findIndex(isArrival) === 0) {
    pickups.push(...dropoffs.splice(0, 1));
  }
  let pickup = labelled.pickup.value ? labelled.pickup : chooseAddress(pickups);
  let dropoff = labelled.dropoff.value ? labelled.dropoff : chooseAddress(dropoffs);

  const unassigned = listPhrases('unassigned')
    .filter(({ isKnown }) => isKnown)
    .map(scanner.getSource);
  const places =
    pickup.value || dropoff.value || unassigned.length > 1
      ? unassigned
      : unassigned.flatMap(splitPlacePair);
  const isAtAirport = (address: string | null): boolean => isAirport(foldVariants(address ?? ''));
  function takeAirport(isDoubtful: boolean): Reading<string> {
    const index = places.findIndex(isAtAirport);
    const [named] = index >= 0 ? places.splice(index, 1) : [];
    const message = scanner.getSource({ start: 0, end: Infinity });
    return { value: named ?? getAirportName(message), isDoubtful };
  }

  if (cues.includes('airportDropoff')) {
    if (!dropoff.value) dropoff = takeAirport(false);
  } else if (!pickup.value && cues.includes('airportPickup')) {
    pickup = takeAirport(false);
    if (isAtAirport(dropoff.value)) [pickup, dropoff] = [dropoff, chooseAddress(dropoffs.slice(1))];
  } else if (!pickup.value && hasFlight && dropoff.value && !isAtAirport(dropoff.value)) {
    pickup = takeAirport(true);
  }

  if (!pickup.value && (dropoff.value || places.length === 2)) pickup = createGuess(places.shift());
  if (pickup.value && !dropoff.value && !labelled.pickup.value) dropoff = createGuess(places[0]);
  return { pickup, dropoff };
}
