export * from './alerts.ts';
export * from './dates.ts';
export * from './devices.ts';
export * from './fields.ts';
export * from './thresholds.ts';
export * from './trend.ts';
export type * from './types.ts';
