import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PRECIPITATION_TILE } from '@/constants/scene-geometry';
import type { PrecipType } from '@/domain/forecast';

import { CrossFade } from './cross-fade';
import { SceneImage } from './scene-image';
import type { Size } from './stage';
import { useLoopProgress } from './use-loop-progress';

interface Sheet {
  texture: 'rain' | 'freezingRain' | 'snow';
  tilesPerSecond: number;
  /** Slant in a strong crosswind. */
  maxSlantDeg: number;
  /** A larger scale reads as nearer to the camera. */
  scale: number;
}

interface MotionProps {
  crosswindMs: number;
  isMoving: boolean;
  size: Size;
}

const FAR_RAIN: Sheet = { texture: 'rain', tilesPerSecond: 1.3, maxSlantDeg: 26, scale: 1 };
const NEAR_RAIN: Sheet = { texture: 'rain', tilesPerSecond: 1.5, maxSlantDeg: 30, scale: 1.4 };
const FAR_SNOW: Sheet = { texture: 'snow', tilesPerSecond: 0.13, maxSlantDeg: 42, scale: 1 };
const NEAR_SNOW: Sheet = { texture: 'snow', tilesPerSecond: 0.18, maxSlantDeg: 58, scale: 1.5 };

const SHEETS: Record<PrecipType, Sheet[]> = {
  none: [],
  rain: [FAR_RAIN, NEAR_RAIN],
  snow: [FAR_SNOW, NEAR_SNOW],
  sleet: [FAR_RAIN, { ...NEAR_SNOW, tilesPerSecond: 0.5, maxSlantDeg: 36, scale: 1.1 }],
  freezingRain: [
    FAR_RAIN,
    { ...NEAR_RAIN, texture: 'freezingRain', tilesPerSecond: 0.9, scale: 1.1 },
  ],
};

const STRONG_CROSSWIND_MS = 10;
/** Two tiles fill the square, and the third scrolls in from above. */
const TILE_INDEXES = [0, 1, 2];

function FallingSheet({ sheet, crosswindMs, isMoving, size }: MotionProps & { sheet: Sheet }) {
  // A square as wide as the scene's diagonal covers the scene at any rotation.
  const side = Math.hypot(size.width, size.height) * sheet.scale;
  const tileHeight = (side * PRECIPITATION_TILE.height) / PRECIPITATION_TILE.width;
  const slantDeg = -sheet.maxSlantDeg * Math.tanh(crosswindMs / STRONG_CROSSWIND_MS);
  const progress = useLoopProgress(isMoving ? sheet.tilesPerSecond : 0);
  const fallStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * tileHeight }],
  }));

  return (
    <View
      style={{
        position: 'absolute',
        left: (size.width - side) / 2,
        top: (size.height - side) / 2,
        width: side,
        height: side,
        transform: [{ rotate: `${slantDeg.toFixed(1)}deg` }],
      }}
    >
      <Animated.View style={fallStyle}>
        {TILE_INDEXES.map((index) => (
          <SceneImage
            key={index}
            imageKey={`precipitation/${sheet.texture}`}
            style={{ width: side, height: tileHeight }}
          />
        ))}
      </Animated.View>
    </View>
  );
}

export function Precipitation({
  precipType,
  intensity,
  crosswindMs,
  isMoving,
  size,
}: MotionProps & { precipType: PrecipType; intensity: number }): ReactNode {
  return (
    <CrossFade
      value={precipType}
      opacity={0.5 + 0.5 * intensity}
      renderValue={(value, isCurrent) =>
        SHEETS[value].map((sheet) => (
          <FallingSheet
            key={sheet.scale}
            sheet={sheet}
            crosswindMs={crosswindMs}
            isMoving={isMoving && isCurrent}
            size={size}
          />
        ))
      }
    />
  );
}
