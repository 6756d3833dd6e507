import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { PlaceMapProps } from '@/services/info/ports';

const METRES_PER_DEGREE = 111_000;

export function SystemPlaceMap(props: PlaceMapProps): ReactElement {
  const { initialCenter, pins, selectedId, colors, onSelect, onCenterChange } = props;
  const spanDegrees = (2 * props.initialRadiusM) / METRES_PER_DEGREE;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: initialCenter.lat,
        longitude: initialCenter.lng,
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
      }}
      userInterfaceStyle={colors.scheme}
      showsUserLocation={props.driverPosition !== null}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onCenterChange({ lat: latitude, lng: longitude })
      }
    >
      {pins.map(({ id, title, lat, lng }) => (
        <Marker
          key={id}
          accessibilityLabel={title}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={id === selectedId ? colors.selectedPin : colors.pin}
          zIndex={id === selectedId ? 1 : 0}
          onPress={() => onSelect(id)}
        />
      ))}
    </MapView>
  );
}
