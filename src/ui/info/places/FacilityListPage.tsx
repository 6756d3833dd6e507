import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/core/geo';
import {
  createFacilityStateResolver,
  excludeClosed,
  filterItems,
  getDistanceM,
  sortPlaces,
  type Facility,
} from '@/core/info/places';
import type { Info } from '@/hooks/useInfo';
import { usePosition } from '@/hooks/usePosition';
import { Inline } from '@/ui/components/Inline';
import { Tag } from '@/ui/components/Tag';
import { gap } from '@/ui/theme';

import { FilterChip } from '../list/FilterChip';
import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { SearchInput } from '../list/SearchInput';
import { OpenStateTag, TaxiTypeTags } from '../list/tags';
import { useInfoFormats } from '../useInfoFormats';
import { LocationPrompt } from './LocationPrompt';
import { PlaceListPage } from './PlaceListPage';

interface FacilityRowProps {
  facility: Facility;
  position: Coordinates | null;
  now: number;
}

function FacilityRow({ facility, position, now }: FacilityRowProps): ReactElement {
  const { t } = useTranslation();
  const { localize, splitDistance } = useInfoFormats();
  const distanceM = getDistanceM(facility, position);
  const openState = createFacilityStateResolver(now)(facility);
  const isStand = facility.kind === 'stand';
  // Most stands have no hours and a plain type, where the tags say all that the publisher does.
  const isPlainStand =
    isStand &&
    facility.taxiTypes.length > 0 &&
    openState.status === 'open' &&
    openState.changesAt === null;

  return (
    <ItemCard
      title={localize(facility.title)}
      {...(distanceM !== null && splitDistance(distanceM))}
    >
      <DetailLine
        parts={[position && localize(facility.district), !isPlainStand && localize(facility.body)]}
      />
      {!isStand && <DetailLine parts={[localize(facility.remarks)]} />}
      <TagRow>
        {isStand && <TaxiTypeTags taxiTypes={facility.taxiTypes} />}
        {isStand && facility.isCrossHarbour && (
          <Tag label={t('places.crossHarbour')} tone="caution" />
        )}
        {!isPlainStand && <OpenStateTag state={openState} now={now} />}
      </TagRow>
    </ItemCard>
  );
}

interface FacilityListPageProps {
  info: Info<Facility['kind']>;
  facilities: readonly Facility[];
  /** Shown under the search field. */
  filter?: ReactNode;
  /** Shown beside "Open now". */
  chip?: ReactNode;
}

/** Toilets or stands: by distance with a position, else under district headings. */
export function FacilityListPage({
  info,
  facilities,
  filter,
  chip,
}: FacilityListPageProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  const { position } = usePosition();
  const [query, setQuery] = useState('');
  const [isOpenOnly, setIsOpenOnly] = useState(false);

  const sorted = useMemo(() => sortPlaces(facilities, position), [facilities, position]);
  const matches = filterItems(sorted, useDeferredValue(query));

  return (
    <PlaceListPage
      info={info}
      items={isOpenOnly ? excludeClosed(matches, info.now) : matches}
      renderItem={(facility) => (
        <FacilityRow facility={facility} position={position} now={info.now} />
      )}
      getHeading={
        position ? undefined : ({ district }) => localize(district) || t('places.otherDistricts')
      }
      emptyMessage={t('info.noMatch')}
      header={
        <>
          <SearchInput label={t('places.search')} value={query} onChange={setQuery} />
          {filter}
          <Inline wrap style={{ rowGap: gap.sm }}>
            <FilterChip label={t('places.openNow')} value={isOpenOnly} onChange={setIsOpenOnly} />
            {chip}
          </Inline>
          <LocationPrompt />
        </>
      }
    />
  );
}
