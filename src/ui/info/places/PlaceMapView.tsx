import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/core/geo';
import { getDistanceM, hasCoordinates, sortPlaces, type Place } from '@/core/info/places';
import { usePosition } from '@/hooks/usePosition';
import type { PlaceMapProps } from '@/services/info/ports';
import { corner, gap, PALETTES, useLook } from '@/ui/theme';

import { useInfoFormats } from '../useInfoFormats';

/** Each pin is a native view, so only those nearest the centre of the map are drawn. */
const MAX_PIN_COUNT = 60;
const MIN_RADIUS_M = 600;
const MAX_RADIUS_M = 6000;

/** Keeps the driver's dot clear of the edge. */
const RADIUS_MARGIN = 1.2;

interface PlaceMapViewProps<Item> {
  PlaceMap: ComponentType<PlaceMapProps>;
  places: readonly Item[];
  initialPlace: Item & Coordinates;
  renderPlace(place: Item): ReactElement;
}

/** A map centred on `initialPlace`, above the card of the selected pin. */
export function PlaceMapView<Item extends Place>(props: PlaceMapViewProps<Item>): ReactElement {
  const { PlaceMap, places, initialPlace, renderPlace } = props;
  const { localize } = useInfoFormats();
  const { scheme } = useLook();
  const { position } = usePosition();
  const [center, setCenter] = useState<Coordinates>(initialPlace);
  const [selectedId, setSelectedId] = useState(initialPlace.id);

  const pinnedPlaces = useMemo(
    () => sortPlaces(places.filter(hasCoordinates), center).slice(0, MAX_PIN_COUNT),
    [places, center],
  );
  const selectedPlace = places.find(({ id }) => id === selectedId);
  const driverRadiusM = RADIUS_MARGIN * (getDistanceM(initialPlace, position) ?? 0);

  return (
    <View style={styles.content}>
      <View style={styles.map}>
        <PlaceMap
          initialCenter={initialPlace}
          initialRadiusM={Math.min(Math.max(driverRadiusM, MIN_RADIUS_M), MAX_RADIUS_M)}
          pins={pinnedPlaces.map(({ id, title, lat, lng }) => ({
            id,
            title: localize(title),
            lat,
            lng,
          }))}
          selectedId={selectedId}
          driverPosition={position}
          colors={{ scheme, pin: PALETTES.light.loss, selectedPin: PALETTES.light.accent }}
          onSelect={setSelectedId}
          onCenterChange={setCenter}
        />
      </View>
      {selectedPlace && (
        <ScrollView tabIndex={0} style={styles.card}>
          {renderPlace(selectedPlace)}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: gap.sm, paddingHorizontal: gap.lg },
  map: { flex: 1, borderRadius: corner.card, overflow: 'hidden' },
  card: { flexGrow: 0, maxHeight: '50%' },
});
