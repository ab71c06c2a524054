export { expect } from '@playwright/test';

export type { Position } from '../../dev/services/open-meteo/geography.ts';
export * from './api.ts';
export * from './app.ts';
export * from './capture-screen.ts';
export * from './fixtures.ts';
export * from './positions.ts';
