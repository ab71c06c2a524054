import { ROAD_CONDITION_LABELS, type RoadCondition } from './road-condition';

const CONDITIONS: RoadCondition[] = ['dry', 'wet', 'frost', 'slush', 'snow', 'localIce'];

/** One entry for each condition color. Moderate ice has the color of black ice. */
export const CONDITION_LEGEND: readonly { condition: RoadCondition; label: string }[] = [
  ...CONDITIONS.map((condition) => ({ condition, label: ROAD_CONDITION_LABELS[condition] })),
  { condition: 'blackIce', label: 'Ice' },
  { condition: 'unknown', label: 'No forecast' },
];
