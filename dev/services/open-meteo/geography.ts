import { hash } from 'node:crypto';

export interface Position {
  lat: number;
  lon: number;
}

type Region = [timeZone: string, south: number, north: number, west: number, east: number];

/** Rough bounding boxes. The first match applies. */
const REGIONS: Region[] = [
  ['Europe/Oslo', 57.9, 65, 4, 12.5],
  ['Europe/Oslo', 65, 69, 10, 18],
  ['Europe/Oslo', 69, 72, 15, 31.5],
  ['Europe/Helsinki', 59.7, 69, 21, 30],
  ['Europe/Stockholm', 55, 69, 11, 21],
  ['Atlantic/Reykjavik', 63, 67, -25, -13],
  ['Europe/London', 50, 61, -11, 2],
  ['Europe/Madrid', 36, 44, -9, 3.5],
  ['Europe/Berlin', 37, 58, -5, 23],
  ['America/Los_Angeles', 32, 55, -130, -114],
  ['America/Denver', 31, 55, -114, -102],
  ['America/Chicago', 26, 55, -102, -86],
  ['America/New_York', 25, 55, -86, -67],
  ['Asia/Kathmandu', 27, 29, 82, 88],
  ['Asia/Kolkata', 8, 35, 72, 89],
  ['Asia/Tokyo', 31, 46, 129.5, 146],
];

/** A stable number in [0, 1) for each pair of position and property name. */
export function hashPosition({ lat, lon }: Position, property: string): number {
  return hash('sha256', `${property} ${lat} ${lon}`, 'buffer').readUInt32BE() / 2 ** 32;
}

export function roundTo(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** The centre of the 0.01° grid cell that contains the position. */
export function findCell({ lat, lon }: Position): Position {
  return { lat: roundTo(lat, 2), lon: roundTo(lon, 2) };
}

export function findTimeZone({ lat, lon }: Position): string {
  const region = REGIONS.find(
    ([, south, north, west, east]) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
  if (region) return region[0];
  const offsetHours = Math.round(lon / 15);
  // The sign of an Etc zone is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export function getCellElevation(position: Position): number {
  return Math.round(20 + 600 * hashPosition(findCell(position), 'cell elevation'));
}

/** 80 to 300 m above the cell, so that refining lowers temperatures by at least 0.5 °C. */
export function getExactElevation(position: Position): number {
  return getCellElevation(position) + Math.round(80 + 220 * hashPosition(position, 'elevation'));
}
