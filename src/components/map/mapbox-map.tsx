import Mapbox, {
  Camera,
  CircleLayer,
  MapView,
  MarkerView,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@/domain/place';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/platform-adapters';

import { MapPin } from './map-pin';

const WORLD_CAMERA = { centerCoordinate: [0, 45], zoomLevel: 1 };
const PLACE_ZOOM_LEVEL = 10;
const PIN_ANCHOR = { x: 0.5, y: 1 };

/** On Android, setTelemetryEnabled creates a map, which throws unless the token is already set. */
async function configureMapbox(token: string): Promise<void> {
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
}

function PlaceMarkers({ places }: { places: readonly Place[] }): ReactNode {
  const colors = useColors();
  const features = places.map(({ name, lat, lon }): GeoJSON.Feature => ({
    type: 'Feature',
    properties: { name },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  }));
  return (
    <ShapeSource id="saved-places" shape={{ type: 'FeatureCollection', features }}>
      <CircleLayer
        id="saved-place-dots"
        style={{
          circleColor: colors.link,
          circleRadius: 5,
          circleStrokeColor: colors.card,
          circleStrokeWidth: 2,
        }}
      />
      <SymbolLayer
        id="saved-place-names"
        style={{
          textAnchor: 'top',
          textColor: colors.link,
          textField: ['get', 'name'],
          textHaloColor: colors.card,
          textHaloWidth: 1.5,
          textOffset: [0, 0.7],
          textSize: 13,
        }}
      />
    </ShapeSource>
  );
}

export default function MapboxMap({
  center,
  pin,
  places,
  onPress,
  onLoad,
  onError,
}: MapViewProps): ReactNode {
  const colorScheme = useAppColorScheme();
  const [isConfigured, setIsConfigured] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim();
    if (!token) {
      reportError('noToken');
      return;
    }
    configureMapbox(token)
      .then(() => setIsConfigured(true))
      .catch(() => reportError('loadFailed'));
  }, []);

  if (!isConfigured) return null;
  const camera = center
    ? { centerCoordinate: [center.lon, center.lat], zoomLevel: PLACE_ZOOM_LEVEL }
    : WORLD_CAMERA;
  return (
    <MapView
      testID="map"
      style={styles.map}
      styleURL={colorScheme === 'dark' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Outdoors}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingStyle={onLoad}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={() => onError('loadFailed')}
      onPress={({ geometry }) => {
        const [lon, lat] = geometry.coordinates;
        if (lat !== undefined && lon !== undefined) onPress({ lat, lon });
      }}
    >
      <Camera defaultSettings={camera} {...camera} animationMode="none" animationDuration={0} />
      <PlaceMarkers places={places} />
      {pin && (
        <MarkerView
          coordinate={[pin.lon, pin.lat]}
          anchor={PIN_ANCHOR}
          allowOverlap
          pointerEvents="none"
        >
          <MapPin />
        </MarkerView>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
