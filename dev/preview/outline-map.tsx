import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapPin } from '@/components/map/map-pin';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { GUTTER, SPACING } from '@/constants/theme';
import type { Position } from '@/domain/position';
import { useAppColorScheme, useColors } from '@/hooks/use-theme';
import type { MapViewProps } from '@/services/platform-adapters';

import {
  COUNTRIES_PATH,
  GRATICULE_PATH,
  projectPosition,
  unprojectPoint,
  WORLD_SIZE,
  type Point,
} from './country-outlines';

const MAP_COLORS = {
  light: { sea: '#C5DEF0', land: '#F1EEDC', border: '#7D7868', graticule: '#1A1A1A18' },
  dark: { sea: '#13212D', land: '#2F2E27', border: '#757061', graticule: '#F5EFE018' },
};
const WORLD_CENTER = { lat: 45, lon: 0 };
const MIN_SCALE = 0.25;
const PLACE_SCALE = 2;
const MAX_SCALE = 64;
const MAX_TAP_DISTANCE_PX = 6;

function clampToWorld(coordinate: number): number {
  return Math.max(-WORLD_SIZE / 2, Math.min(WORLD_SIZE / 2, coordinate));
}

/** Country outlines with pan, zoom buttons and a tap that gives coordinates. */
export function OutlineMap({ center, pin, places, onPress }: MapViewProps): ReactNode {
  const colors = useColors();
  const mapColors = MAP_COLORS[useAppColorScheme()];
  const [[centerX, centerY], setCenterPoint] = useState(projectPosition(center ?? WORLD_CENTER));
  const [scale, setScale] = useState(center ? PLACE_SCALE : MIN_SCALE);
  const dragRef = useRef<{ pointer: Point; center: Point; isPan: boolean } | null>(null);

  function getOffset(position: Position): Point {
    const [x, y] = projectPosition(position);
    return [(x - centerX) * scale, (y - centerY) * scale];
  }

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = {
      pointer: [event.clientX, event.clientY],
      center: [centerX, centerY],
      isPan: false,
    };
  }

  function continueDrag(event: PointerEvent): void {
    const drag = dragRef.current;
    if (!drag) return;
    const deltaX = event.clientX - drag.pointer[0];
    const deltaY = event.clientY - drag.pointer[1];
    if (Math.hypot(deltaX, deltaY) > MAX_TAP_DISTANCE_PX) drag.isPan = true;
    if (!drag.isPan) return;
    setCenterPoint([
      clampToWorld(drag.center[0] - deltaX / scale),
      clampToWorld(drag.center[1] - deltaY / scale),
    ]);
  }

  function endDrag(event: PointerEvent): void {
    const isTap = dragRef.current?.isPan === false;
    dragRef.current = null;
    if (!isTap) return;
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    onPress(
      unprojectPoint([
        centerX + (event.clientX - left - width / 2) / scale,
        centerY + (event.clientY - top - height / 2) / scale,
      ]),
    );
  }

  const [pinX, pinY] = pin ? getOffset(pin) : [0, 0];
  return (
    <View style={[styles.map, { backgroundColor: mapColors.sea }]}>
      <svg
        data-testid="map"
        width="100%"
        height="100%"
        style={{
          cursor: 'crosshair',
          position: 'absolute',
          touchAction: 'none',
          userSelect: 'none',
        }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
      >
        <svg x="50%" y="50%" overflow="visible">
          <g
            transform={`scale(${scale}) translate(${-centerX} ${-centerY})`}
            strokeLinejoin="round"
            strokeWidth={1 / scale}
          >
            <path d={COUNTRIES_PATH} fill={mapColors.land} stroke={mapColors.border} />
            <path d={GRATICULE_PATH} fill="none" stroke={mapColors.graticule} />
          </g>
          {places.map((place) => (
            <g
              key={place.id}
              transform={`translate(${getOffset(place).join(' ')})`}
              fill={colors.link}
              stroke={colors.card}
              strokeWidth={3}
              paintOrder="stroke"
            >
              <circle r={4} />
              <text y={17} textAnchor="middle" style={{ font: '600 12px system-ui' }}>
                {place.name}
              </text>
            </g>
          ))}
        </svg>
      </svg>
      {pin && (
        <View style={[styles.pin, { transform: [{ translateX: pinX }, { translateY: pinY }] }]}>
          <MapPin />
        </View>
      )}
      <View style={styles.zoomButtons}>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={scale >= MAX_SCALE}
          onPress={() => setScale(scale * 2)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={scale <= MIN_SCALE}
          onPress={() => setScale(scale / 2)}
        />
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.credit}>
        Preview map · Natural Earth
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pin: {
    alignItems: 'center',
    bottom: '50%',
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
  zoomButtons: { bottom: GUTTER, gap: SPACING.sm, position: 'absolute', right: GUTTER },
  credit: { bottom: SPACING.sm, left: GUTTER, pointerEvents: 'none', position: 'absolute' },
});
