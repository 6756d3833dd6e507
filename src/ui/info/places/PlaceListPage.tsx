import { usePreventRemove } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasCoordinates, type Place } from '@/core/info/places';
import { usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';
import { Tappable } from '@/ui/components/Tappable';

import { InfoListPage, type InfoListPageProps } from '../list/InfoListPage';
import { PlaceMapView } from './PlaceMapView';

/** A list of places that also has a map view, where the build has a map. */
export function PlaceListPage<Item extends Place>(
  props: Omit<InfoListPageProps<Item>, 'footer'>,
): ReactElement {
  const { info, items, renderItem } = props;
  const { t } = useTranslation();
  const { PlaceMap } = usePorts();
  const [mappedPlace, setMappedPlace] = useState<Item | null>(null);
  const [tappedId, setTappedId] = useState<string>();
  // Back returns from the map to the list, not to the hub.
  usePreventRemove(mappedPlace !== null, () => setMappedPlace(null));
  if (!PlaceMap) return <InfoListPage {...props} />;

  if (mappedPlace && hasCoordinates(mappedPlace)) {
    return (
      <Page
        title={t(`info.kinds.${info.kind}`)}
        scrolls={false}
        footer={
          <ActionButton
            variant="secondary"
            icon={List}
            label={t('places.list')}
            onPress={() => setMappedPlace(null)}
          />
        }
      >
        <PlaceMapView
          PlaceMap={PlaceMap}
          places={items}
          initialPlace={mappedPlace}
          renderPlace={renderItem}
        />
      </Page>
    );
  }

  const firstPlace = items.find(hasCoordinates);
  function openMap(place: Item): void {
    setMappedPlace(place);
    setTappedId(place === firstPlace ? undefined : place.id);
  }

  return (
    <InfoListPage
      {...props}
      initialItemId={tappedId}
      renderItem={(place) =>
        hasCoordinates(place) ? (
          <Tappable accessibilityHint={t('places.showOnMap')} onPress={() => openMap(place)}>
            {renderItem(place)}
          </Tappable>
        ) : (
          renderItem(place)
        )
      }
      footer={
        firstPlace && (
          <ActionButton
            variant="secondary"
            icon={MapIcon}
            label={t('places.map')}
            onPress={() => openMap(firstPlace)}
          />
        )
      }
    />
  );
}
