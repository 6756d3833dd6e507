import { pickText } from '../contract/bilingual';
import type { InfoItem, InfoItemOf } from '../contract/info';
import type { TaxiType } from '../contract/vehicle';
import { measureDistanceM, type Coordinates } from '../geo';
import { toInstant } from '../time';
import { createOpenStateResolver, mayBeOpen, type OpenState } from './openingHours';
import { sortByKeys } from './sorting';
import { createTextFilter } from './textFilter';

export type Facility = InfoItemOf<'toilet' | 'stand'>;
export type Place = Facility | InfoItemOf<'lpg'>;

export const filterItems = createTextFilter<InfoItem>((item) => [
  item.title,
  item.body,
  item.district,
  item.kind === 'event' ? item.venue : null,
]);

export function hasCoordinates<Item extends InfoItem>(item: Item): item is Item & Coordinates {
  return item.lat !== null && item.lng !== null;
}

/** In a straight line. Null where either position is unknown. */
export function getDistanceM(item: InfoItem, position: Coordinates | null): number | null {
  return position && hasCoordinates(item) ? measureDistanceM(position, item) : null;
}

/** Nearest first. Without a position, alphabetical by the English district and name. */
export function sortPlaces<Item extends InfoItem>(
  places: readonly Item[],
  position: Coordinates | null,
): Item[] {
  if (position) return sortByKeys(places, (place) => [getDistanceM(place, position) ?? Infinity]);
  return sortByKeys(places, ({ district, title }) => [
    pickText(district, 'en') === '' ? 1 : 0,
    pickText(district, 'en').toLowerCase(),
    pickText(title, 'en').toLowerCase(),
  ]);
}

/** Like `createOpenStateResolver`, but a toilet's temporary closure overrides its hours. */
export function createFacilityStateResolver(now: number): (facility: Facility) => OpenState {
  const resolveHours = createOpenStateResolver(now);
  const instant = toInstant(now);
  return (facility) => {
    const closure = facility.kind === 'toilet' ? facility.closure : null;
    const isSuspended =
      closure &&
      (closure.from ?? instant) <= instant &&
      (closure.to === null || instant < closure.to);
    return isSuspended ? { status: 'suspended', changesAt: null } : resolveHours(facility.hours);
  };
}

/** Keeps the facilities whose hours are unknown. */
export function excludeClosed<Item extends Facility>(
  facilities: readonly Item[],
  now: number,
): Item[] {
  const resolveState = createFacilityStateResolver(now);
  return facilities.filter((facility) => mayBeOpen(resolveState(facility).status));
}

/** A stand of unknown type may admit any taxi. */
export function admitsTaxi(stand: InfoItemOf<'stand'>, taxiType: TaxiType): boolean {
  return stand.taxiTypes.length === 0 || stand.taxiTypes.includes(taxiType);
}
