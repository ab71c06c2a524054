import { formatFixed, formatNumber } from './numbers';

export type UnitSystem = 'metric' | 'imperial';

interface Unit {
  label: string;
  decimalCount: number;
  /** displayValue = metricValue × factor + offset */
  factor?: number;
  offset?: number;
}

const METRES_PER_MILE = 1609.344;
const LENGTH_UNITS = {
  metric: { label: 'm', decimalCount: 0 },
  imperial: { label: 'ft', decimalCount: 0, factor: 1 / 0.3048 },
};

const UNITS = {
  temperature: {
    metric: { label: '°C', decimalCount: 1 },
    imperial: { label: '°F', decimalCount: 1, factor: 1.8, offset: 32 },
  },
  temperatureDifference: {
    metric: { label: '°C', decimalCount: 1 },
    imperial: { label: '°F', decimalCount: 1, factor: 1.8 },
  },
  speed: {
    metric: { label: 'm/s', decimalCount: 1 },
    imperial: { label: 'mph', decimalCount: 0, factor: 3600 / METRES_PER_MILE },
  },
  water: {
    metric: { label: 'mm', decimalCount: 2 },
    imperial: { label: 'in', decimalCount: 3, factor: 1 / 25.4 },
  },
  snow: {
    metric: { label: 'cm', decimalCount: 1 },
    imperial: { label: 'in', decimalCount: 1, factor: 1 / 2.54 },
  },
  visibility: LENGTH_UNITS,
  elevation: LENGTH_UNITS,
  distance: {
    metric: { label: 'km', decimalCount: 1 },
    imperial: { label: 'mi', decimalCount: 1, factor: 1000 / METRES_PER_MILE },
  },
  pressure: {
    metric: { label: 'hPa', decimalCount: 0 },
    imperial: { label: 'inHg', decimalCount: 2, factor: 1 / 33.8639 },
  },
  percent: {
    metric: { label: '%', decimalCount: 0 },
    imperial: { label: '%', decimalCount: 0 },
  },
} satisfies Record<string, Record<UnitSystem, Unit>>;

/** A kind of measurement. Its metric unit is the one that the API uses. */
export type Quantity = keyof typeof UNITS;

export const MISSING_VALUE = '–';

/** Weather models saturate at different visibilities above this one. */
const MAX_VISIBILITY_M = 20_000;

export function getUnit(quantity: Quantity, units: UnitSystem): Unit {
  return UNITS[quantity][units];
}

export function convertToDisplay(
  quantity: Quantity,
  metricValue: number,
  units: UnitSystem,
): number {
  const { factor = 1, offset = 0 } = getUnit(quantity, units);
  return metricValue * factor + offset;
}

export function convertToMetric(
  quantity: Quantity,
  displayValue: number,
  units: UnitSystem,
): number {
  const { factor = 1, offset = 0 } = getUnit(quantity, units);
  return (displayValue - offset) / factor;
}

function formatLongVisibility(visibilityM: number, units: UnitSystem): string {
  if (visibilityM < MAX_VISIBILITY_M) return formatQuantity('distance', visibilityM / 1000, units);
  const limit = Math.floor(convertToDisplay('distance', MAX_VISIBILITY_M / 1000, units));
  return `${limit}+ ${getUnit('distance', units).label}`;
}

/** Formats a metric value in `units`, with its unit: "−1.0 °C", "0.3 mm", or "–" for null. */
export function formatQuantity(
  quantity: Quantity,
  metricValue: number | null,
  units: UnitSystem,
): string {
  if (metricValue === null) return MISSING_VALUE;
  if (quantity === 'visibility' && metricValue >= 1000)
    return formatLongVisibility(metricValue, units);
  const { label, decimalCount } = getUnit(quantity, units);
  const value = convertToDisplay(quantity, metricValue, units);
  if (quantity === 'temperature' || quantity === 'temperatureDifference') {
    return `${formatFixed(value, decimalCount)} ${label}`;
  }
  const text = formatNumber(value, decimalCount);
  if (quantity === 'percent') return `${text}${label}`;
  return text === '0' && value > 0
    ? `<${(10 ** -decimalCount).toFixed(decimalCount)} ${label}`
    : `${text} ${label}`;
}

/** Formats whole degrees ("−2°") for an axis or a column that states the unit once. */
export function formatDegrees(temperatureC: number | null, units: UnitSystem): string {
  if (temperatureC === null) return MISSING_VALUE;
  return `${formatFixed(convertToDisplay('temperature', temperatureC, units), 0)}°`;
}
