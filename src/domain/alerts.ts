import type { ForecastStep } from './forecast';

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
