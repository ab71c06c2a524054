import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

interface CrossFadeProps<Value> {
  /** Compared by identity. Null fades the layer out. */
  value: Value | null;
  opacity?: number;
  renderValue: (value: Value, isCurrent: boolean) => ReactNode;
}

const FADE_DURATION_MS = 320;
const SLOTS = ['lower', 'upper'] as const;

type Slot = (typeof SLOTS)[number];

/**
 * Double-buffers a layer: a new value takes the hidden slot, and both slots transition their opacity
 * on the UI thread. The previous value stays mounted, so there is no timer and no second render.
 */
export function CrossFade<Value>({
  value,
  opacity = 1,
  renderValue,
}: CrossFadeProps<Value>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [values, setValues] = useState<Record<Slot, Value | null>>({ lower: value, upper: null });
  const [currentSlot, setCurrentSlot] = useState<Slot>('lower');

  if (values[currentSlot] !== value) {
    const nextSlot = currentSlot === 'lower' ? 'upper' : 'lower';
    setValues({ ...values, [nextSlot]: value });
    setCurrentSlot(nextSlot);
  }

  return SLOTS.map((slot) => {
    const slotValue = values[slot];
    const isCurrent = slot === currentSlot;
    return (
      <Animated.View
        key={slot}
        style={[
          StyleSheet.absoluteFill,
          {
            opacity: isCurrent ? opacity : 0,
            transitionProperty: 'opacity',
            transitionDuration: isMotionReduced ? 0 : FADE_DURATION_MS,
            // Fading in early and out late keeps two opaque layers opaque together.
            transitionTimingFunction: isCurrent ? 'ease-out' : 'ease-in',
          },
        ]}
      >
        {slotValue !== null && renderValue(slotValue, isCurrent)}
      </Animated.View>
    );
  });
}
