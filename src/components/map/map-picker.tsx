import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { GUTTER, SPACING } from '@/constants/theme';
import { normalizePosition } from '@/domain/coordinates';
import type { PickedPlace } from '@/domain/place';
import type { Position } from '@/domain/position';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useIsOffline } from '@/hooks/use-connection';
import { useServices, useStore } from '@/hooks/use-services';
import { useColors, useIsLargeText } from '@/hooks/use-theme';
import { getViewedPlace } from '@/services/place-loading';
import { namePosition } from '@/services/place-queries';

import { CoordinateForm } from './coordinate-form';
import { MapUnavailable } from './map-unavailable';
import { PinPanel } from './pin-panel';
import { useMapStatus } from './use-map-status';

interface MapPickerProps {
  confirmLabel: string;
  /** Shown at the top, with or without a map. */
  banner?: ReactNode;
  onConfirm: (place: PickedPlace) => void;
  onSearch: () => void;
}

/** Picks a position by a tap on the map, or by typed coordinates, which also work without a map. */
export function MapPicker({
  confirmLabel,
  banner,
  onConfirm,
  onSearch,
}: MapPickerProps): ReactNode {
  const services = useServices();
  const { MapView } = services.adapters;
  const { places } = useStore(services.savedPlaces);
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isOffline = useIsOffline();
  const { status, reportLoad, reportError, dismissTileError, retryLoad } = useMapStatus();
  const [center, setCenter] = useState<Position | null>(() => getViewedPlace(services));
  const [pin, setPin] = useState<Position | null>(null);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (position: Position) => namePosition(services, position),
  });

  const openForm = (): void => setIsFormOpen(true);
  useAndroidBack(isFormOpen, () => setIsFormOpen(false));

  function confirmPosition(position: Position | null): void {
    if (position) mutate(position, { onSuccess: (place) => onConfirm(place) });
  }

  function dropPin(position: Position): void {
    void selectionAsync();
    setPin(normalizePosition(position));
  }

  function showTypedPosition(position: Position): void {
    setPin(position);
    setCenter(position);
    setIsFormOpen(false);
  }

  if (!isFormOpen && (status === 'noToken' || status === 'loadFailed')) {
    return (
      <MapUnavailable failure={status} onRetry={retryLoad} onSearch={onSearch}>
        {banner}
        <CoordinateForm
          initialPosition={pin}
          submitLabel={confirmLabel}
          isBusy={isPending}
          onSubmit={confirmPosition}
        />
      </MapUnavailable>
    );
  }
  return (
    <View style={styles.fill}>
      <View aria-hidden={isFormOpen} style={styles.fill}>
        <View style={styles.fill}>
          <Suspense>
            <MapView
              center={center}
              pin={pin}
              places={places}
              onPress={dropPin}
              onLoad={reportLoad}
              onError={reportError}
            />
          </Suspense>
          {status === 'loading' && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.centered,
                { backgroundColor: colors.subtleFill },
              ]}
            >
              <Spinner caption="Loading the map…" />
            </View>
          )}
          <View style={styles.overlay}>
            {banner}
            {isOffline && (
              <Banner
                tone="warning"
                icon="offline"
                message="Offline. Parts of the map may be missing."
              />
            )}
            {!isOffline && status === 'incomplete' && (
              <Banner
                tone="warning"
                icon="map"
                message="Parts of the map couldn’t load."
                onDismiss={dismissTileError}
              />
            )}
            <IconButton icon="search" label="Search by name" onPress={onSearch} />
          </View>
        </View>
        <PinPanel pin={pin}>
          {isLargeText ? (
            <IconButton icon="edit" label="Coordinates" onPress={openForm} />
          ) : (
            <Button label="Coordinates" style={styles.secondaryButton} onPress={openForm} />
          )}
          <Button
            variant="primary"
            label={confirmLabel}
            disabled={!pin}
            isBusy={isPending}
            style={styles.primaryButton}
            onPress={() => confirmPosition(pin)}
          />
        </PinPanel>
      </View>
      {isFormOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Screen kind="pushed">
            <CoordinateForm
              initialPosition={pin}
              submitLabel="Drop pin"
              onSubmit={showTypedPosition}
            />
            <Button icon="map" label="Back to the map" onPress={() => setIsFormOpen(false)} />
          </Screen>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { justifyContent: 'center' },
  overlay: {
    gap: SPACING.sm,
    left: GUTTER,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: GUTTER,
    top: SPACING.md,
  },
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 4 },
});
