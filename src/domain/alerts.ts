import type { QuantityLimits } from '@/utils/quantity-input';
import { formatQuantity, type UnitSystem } from '@/utils/units';

import type { ForecastStep } from './forecast';
import { getStepCondition, ROAD_CONDITION_LABELS } from './road-condition';

export const EDITABLE_ALERT_TYPES = ['newSnow', 'surfaceWater', 'gust', 'lowVisibility'] as const;

export type EditableAlertType = (typeof EDITABLE_ALERT_TYPES)[number];
export type AlertType = 'ice' | 'frost' | EditableAlertType;

/** Values are metric: cm per step, mm, m/s and m. */
export type AlertThresholds = Record<EditableAlertType, { value: number; enabled: boolean }>;

export const DEFAULT_THRESHOLDS: AlertThresholds = {
  newSnow: { value: 5, enabled: true },
  surfaceWater: { value: 1, enabled: true },
  gust: { value: 20, enabled: true },
  lowVisibility: { value: 200, enabled: true },
};

export const THRESHOLD_LIMITS: Record<EditableAlertType, QuantityLimits> = {
  newSnow: { quantity: 'snow', min: 0.1, max: 100 },
  surfaceWater: { quantity: 'water', min: 0.1, max: 50 },
  gust: { quantity: 'speed', min: 1, max: 60 },
  lowVisibility: { quantity: 'visibility', min: 10, max: 10_000 },
};

export const ALERT_LABELS: Record<AlertType, string> = {
  ice: 'Ice',
  frost: 'Frost',
  newSnow: 'Heavy snow',
  surfaceWater: 'Water on the road',
  gust: 'Strong gusts',
  lowVisibility: 'Low visibility',
};

/** A gust is at least the mean wind, which stands in where the provider has no gusts. */
export function getPeakWindMs(step: ForecastStep): number | null {
  return step.gustMs ?? step.windMs;
}

const ALERT_VALUE_GETTERS: Record<EditableAlertType, (step: ForecastStep) => number | null> = {
  newSnow: (step) => step.newSnowCm,
  surfaceWater: (step) => step.surfaceWaterMm,
  gust: getPeakWindMs,
  lowVisibility: (step) => step.visibilityM,
};

/** Returns the server's ice and frost alerts, followed by the editable alerts that `step` crosses. */
export function getStepAlerts(step: ForecastStep, thresholds: AlertThresholds): AlertType[] {
  const editableAlerts = EDITABLE_ALERT_TYPES.filter((type) => {
    const threshold = thresholds[type];
    const value = ALERT_VALUE_GETTERS[type](step);
    if (!threshold.enabled || value === null) return false;
    return type === 'lowVisibility' ? value <= threshold.value : value >= threshold.value;
  });
  return [...step.alerts, ...editableAlerts];
}

/** Names each alert of `step` with its grade or value: "Black ice", "Strong gusts 24 m/s". */
export function describeAlerts(
  step: ForecastStep,
  { thresholds, units }: { thresholds: AlertThresholds; units: UnitSystem },
): string[] {
  return getStepAlerts(step, thresholds).map((type) => {
    if (type === 'ice' || type === 'frost')
      return ROAD_CONDITION_LABELS[
        getStepCondition({ surfaceState: type, iceLevel: step.iceLevel })
      ];
    const value = ALERT_VALUE_GETTERS[type](step);
    return `${ALERT_LABELS[type]} ${formatQuantity(THRESHOLD_LIMITS[type].quantity, value, units)}`;
  });
}
