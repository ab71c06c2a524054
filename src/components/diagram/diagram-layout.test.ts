import { createRun, UNKNOWN_STEP } from '@test/fixtures';
import { assert, expect, test } from 'vitest';

import type { ForecastStep } from '@/domain/forecast';
import { DIAGRAM_VARIABLES, type DiagramVariable } from '@/domain/settings';

import {
  createDiagramLayout,
  getScrollXForStep,
  type DiagramLayout,
  type LayoutOptions,
} from './diagram-layout';
import type { MainPanel, Panel } from './diagram-panels';

function createLayout(
  everyStep: Partial<ForecastStep> = {},
  options: Partial<LayoutOptions> = {},
): DiagramLayout {
  return createDiagramLayout({
    steps: createRun({ everyStep }).steps,
    variables: DIAGRAM_VARIABLES,
    units: 'metric',
    airMinus: false,
    fontScale: 1,
    windowHeight: 568,
    ...options,
  });
}

function getMainPanel({ mainPanel }: DiagramLayout): MainPanel {
  assert(mainPanel);
  return mainPanel;
}

function getPanel({ panels }: DiagramLayout, field: DiagramVariable): Panel {
  const panel = panels.find(({ fields }) => fields.includes(field));
  assert(panel);
  return panel;
}

test.each(DIAGRAM_VARIABLES)('%s alone is the only series drawn', (field) => {
  const { mainPanel, panels } = createLayout({}, { variables: [field] });

  const drawnFields = [
    mainPanel?.fields,
    mainPanel?.barFields,
    ...panels.map((panel) => panel.fields),
  ];

  expect(drawnFields.flat().filter(Boolean)).toEqual([field]);
});

test('each panel states its imperial unit', () => {
  const layout = createLayout({}, { units: 'imperial' });

  expect(layout.panels.map((panel) => panel.unit)).toEqual([
    'mph',
    '°F',
    'in',
    'in',
    '%',
    'inHg',
    'mi',
  ]);
  expect(getMainPanel(layout).amountTicks.map((tick) => tick.label)).toEqual([
    '0.01 in',
    '0.1 in',
    '1 in',
  ]);
});

test('the imperial freezing line is 32 °F, and a dew point of −5 °C is drawn at 23 °F', () => {
  const { ticks, freezingY, getY } = getMainPanel(
    createLayout({ dewPointC: -5 }, { units: 'imperial' }),
  );
  const tickY = Number(ticks.find((tick) => tick.label === '25°')?.y);

  expect(ticks).toContainEqual({ y: freezingY, label: '32 °F' });
  expect(32 + ((25 - 32) * (getY(-5) - freezingY)) / (tickY - freezingY)).toBeCloseTo(23);
});

test('a dew deficit of 0 °C is drawn at 0 °F', () => {
  const { ticks, getY } = getPanel(createLayout({}, { units: 'imperial' }), 'dewDeficitC');

  expect(ticks).toContainEqual({ y: getY(0), label: '0' });
});

test.each([-45, 0, 45])(
  'bars from 0.3 mm to 2 m are readable at %d °C on a small phone',
  (valueC) => {
    const layout = createLayout({
      surfaceTempC: valueC,
      airTempC: valueC,
      dewPointC: valueC,
      snowDepthCm: 200,
    });
    const { getAmountY, freezingY, bottom } = getMainPanel(layout);

    expect(getAmountY(0)).toBe(freezingY);
    expect(getAmountY(0.3) - freezingY).toBeGreaterThan(8);
    expect(getAmountY(2000) - getAmountY(300)).toBeGreaterThan(8);
    expect(getAmountY(2000)).toBeLessThan(bottom);
  },
);

test.each([
  ['gustMs', 70],
  ['dewDeficitC', -12],
  ['precipMm', 90],
  ['pressureHpa', 920],
  ['visibilityM', 90_000],
] as const)('%s of %d stays inside its panel', (field, value) => {
  const { getY, top, bottom } = getPanel(createLayout({ [field]: value }), field);

  expect(getY(value)).toBeGreaterThan(top);
  expect(getY(value)).toBeLessThan(bottom);
});

test.each(['metric', 'imperial'] as const)(
  'every %s axis has two labels that do not overlap',
  (units) => {
    const layouts = Array.from({ length: 60 }, (_, value) =>
      createLayout(
        {
          gustMs: value,
          dewDeficitC: value / 2,
          evaporationMm: value / 30,
          precipMm: value,
          pressureHpa: 980 + value,
        },
        { units },
      ),
    );

    const tickGaps = layouts
      .flatMap((layout) => layout.panels)
      .map(({ ticks: [first, second] }) => (first && second ? first.y - second.y : 0));

    expect(Math.min(...tickGaps)).toBeGreaterThanOrEqual(11);
  },
);

test('a run without data has finite axes', () => {
  const layout = createLayout(UNKNOWN_STEP);
  const ticks = [getMainPanel(layout), ...layout.panels].flatMap((panel) => panel.ticks);

  expect(ticks.map((tick) => tick.y)).not.toContain(Number.NaN);
});

test.each([{ airMinus: true }, { fontScale: 1.3 }])('%o enlarges the labels', (options) => {
  expect(createLayout({}, options).textScale).toBeGreaterThanOrEqual(1.3);
});

test('the largest segment fits a 320-point viewport and a 20 MB bitmap at density 3', () => {
  const { segmentWidth, axisWidth, height } = createLayout(
    {},
    { fontScale: 3, windowHeight: 1400 },
  );

  expect(axisWidth + segmentWidth).toBeLessThan(285);
  expect(segmentWidth * 3 * height * 3 * 4).toBeLessThan(20_000_000);
});

test.each([
  ['a visible step', 15, 180],
  ['an earlier step', 5, 72],
  ['a later step', 40, 456],
  ['the first step', 0, 0],
  ['the last step', 127, 2004],
])('scrolls no further than needed for %s', (_, index, expected) => {
  expect(getScrollXForStep(createLayout(), index, { scrollX: 180, viewportWidth: 300 })).toBe(
    expected,
  );
});
