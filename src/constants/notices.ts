export const UNTREATED_ROAD_NOTE =
  'Hazards are for an untreated road. From day 4 the forecast is an outlook.';
