import { scaleLinear } from 'd3-scale';

import {
  createHangingScale,
  getHangingAmountMm,
  type HangingField,
} from '@/components/charts/chart-paths';
import type { ForecastStep } from '@/domain/forecast';
import type { DiagramVariable } from '@/domain/settings';
import { formatNumber } from '@/utils/numbers';
import {
  convertToDisplay,
  convertToMetric,
  getUnit,
  type Quantity,
  type UnitSystem,
} from '@/utils/units';

export interface Band {
  top: number;
  bottom: number;
}

interface Tick {
  y: number;
  label: string;
}

/** Series of one quantity on one axis. */
export interface Panel extends Band {
  fields: DiagramVariable[];
  unit: string;
  ticks: Tick[];
  getY: (metricValue: number) => number;
}

export interface MainPanel extends Panel {
  freezingY: number;
  barFields: HangingField[];
  amountTicks: Tick[];
  getAmountY: (amountMm: number) => number;
}

interface PanelOptions extends Band {
  steps: readonly ForecastStep[];
  units: UnitSystem;
}

export interface PanelDefinition {
  fields: DiagramVariable[];
  quantity: Quantity;
  /** At text scale 1. */
  height: number;
  /** The axis covers at least these metric values, so that noise does not look like weather. */
  minDomain: [number, number];
  /** Converts a step's value to the metric unit of `quantity`. */
  convertValue?: (value: number) => number;
}

const MAX_VISIBILITY_KM = 20;

/** In legend order. */
export const TEMPERATURE_FIELDS: DiagramVariable[] = ['surfaceTempC', 'airTempC', 'dewPointC'];

export const PANEL_DEFINITIONS: PanelDefinition[] = [
  { fields: ['windMs', 'gustMs'], quantity: 'speed', height: 60, minDomain: [0, 10] },
  { fields: ['dewDeficitC'], quantity: 'temperatureDifference', height: 64, minDomain: [-1, 2] },
  { fields: ['evaporationMm'], quantity: 'water', height: 48, minDomain: [0, 0.1] },
  { fields: ['precipMm'], quantity: 'water', height: 56, minDomain: [0, 2] },
  {
    fields: ['humidityPct', 'cloudCoverPct'],
    quantity: 'percent',
    height: 56,
    minDomain: [0, 100],
  },
  { fields: ['pressureHpa'], quantity: 'pressure', height: 64, minDomain: [1000, 1020] },
  {
    fields: ['visibilityM'],
    quantity: 'distance',
    height: 56,
    minDomain: [0, MAX_VISIBILITY_KM],
    convertValue: (visibilityM) => Math.min(visibilityM / 1000, MAX_VISIBILITY_KM),
  },
];

/** Keeps a stroke at either end of an axis inside its panel. */
const PANEL_PADDING = 3;
const TEMPERATURE_TICK_COUNT = 6;
const TEMPERATURE_MARGIN_C = 1.5;
const MIN_TEMPERATURE_EXTENT_C = 2;

/** The least share of the main panel on each side of the freezing line, in any season. */
const MIN_AIR_SHARE = 0.2;
const MIN_GROUND_SHARE = 0.42;

const MIN_AMOUNT_EXTENT_MM = 100;
/** Leaves room below the longest bar and the last label. */
const AMOUNT_MARGIN_FACTOR = 2;
const AMOUNT_TICKS: Record<UnitSystem, number[]> = {
  metric: [1, 10, 100, 1000, 10_000],
  imperial: [0.01, 0.1, 1, 10, 100],
};

function getValues(steps: readonly ForecastStep[], fields: readonly DiagramVariable[]): number[] {
  return fields
    .flatMap((field) => steps.map((step) => step[field]))
    .filter((value) => value !== null);
}

export function createPanel(
  { fields, quantity, minDomain, convertValue = (value) => value }: PanelDefinition,
  { steps, units, top, bottom }: PanelOptions,
): Panel {
  const values = [...minDomain, ...getValues(steps, fields).map(convertValue)];
  const scale = scaleLinear(
    [Math.min(...values), Math.max(...values)].map((value) =>
      convertToDisplay(quantity, value, units),
    ),
    [bottom - PANEL_PADDING, top + PANEL_PADDING],
  );
  // d3 takes the count as a hint, and a single label would not show the scale.
  const tickValues = scale.ticks(scale.ticks(2).length > 1 ? 2 : 4);
  return {
    top,
    bottom,
    fields,
    unit: getUnit(quantity, units).label,
    ticks: tickValues.map((value) => ({ y: scale(value), label: formatNumber(value, 3) })),
    getY: (metricValue) => scale(convertToDisplay(quantity, convertValue(metricValue), units)),
  };
}

function getTemperatureDomainC(temperaturesC: readonly number[]): number[] {
  const lowC = Math.min(-MIN_TEMPERATURE_EXTENT_C, ...temperaturesC) - TEMPERATURE_MARGIN_C;
  const highC = Math.max(MIN_TEMPERATURE_EXTENT_C, ...temperaturesC) + TEMPERATURE_MARGIN_C;
  return [
    Math.min(lowC, (-highC * MIN_GROUND_SHARE) / (1 - MIN_GROUND_SHARE)),
    Math.max(highC, (-lowC * MIN_AIR_SHARE) / (1 - MIN_AIR_SHARE)),
  ];
}

/** Creates the panel of temperature curves and of the bars that hang from its freezing line. */
export function createMainPanel(
  { fields, barFields }: Pick<MainPanel, 'fields' | 'barFields'>,
  { steps, units, top, bottom, lineHeight }: PanelOptions & { lineHeight: number },
): MainPanel {
  const convertTemperature = (valueC: number): number =>
    convertToDisplay('temperature', valueC, units);
  const scale = scaleLinear(
    getTemperatureDomainC(getValues(steps, fields)).map(convertTemperature),
    [bottom, top],
  );
  const unit = getUnit('temperature', units).label;
  const freezingY = scale(convertTemperature(0));
  const temperatureTicks = (fields.length > 0 ? scale.ticks(TEMPERATURE_TICK_COUNT) : [])
    .map((value) => ({ y: scale(value), label: `${formatNumber(value, 0)}°` }))
    .filter(({ y }) => Math.abs(y - freezingY) >= lineHeight);

  const amountsMm = barFields.flatMap((field) =>
    steps.map((step) => getHangingAmountMm(step, field) ?? 0),
  );
  const maxAmountMm = Math.max(MIN_AMOUNT_EXTENT_MM, ...amountsMm) * AMOUNT_MARGIN_FACTOR;
  const getAmountY = createHangingScale(maxAmountMm, [freezingY, bottom]);
  const amountTicks = (barFields.length > 0 ? AMOUNT_TICKS[units] : [])
    .map((value) => ({
      y: getAmountY(convertToMetric('water', value, units)),
      label: `${value} ${getUnit('water', units).label}`,
    }))
    .filter(({ y }) => y < bottom - PANEL_PADDING);

  return {
    top,
    bottom,
    fields,
    unit,
    ticks: [{ y: freezingY, label: `${convertTemperature(0)} ${unit}` }, ...temperatureTicks],
    getY: (valueC) => scale(convertTemperature(valueC)),
    freezingY,
    barFields,
    amountTicks,
    getAmountY,
  };
}
