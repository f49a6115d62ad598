/** Values that the server's, the browser's and the app's tests all use. */
import { addDays, wallClock } from '@ventmon/core';

export const PASSWORD = 'quiet harbour lantern';
export const IMPORT_KEY = 'test-import-key-0123456789';
export const ADMIN_EMAIL = 'first.admin@clinic.example';
export const BASE_ENV = {
  PORT: '0',
  TIME_ZONE: 'Europe/Madrid',
  ADMIN_EMAIL,
  ADMIN_PASSWORD: PASSWORD,
  IMPORT_KEY,
};

/** The example record of the feed format. */
export const night = (serial, date, changes = {}) => ({
  serial,
  date,
  usageMin: 412,
  leakMedian: 8.5,
  leak95: 19.2,
  ahi: 2.1,
  vt: 480,
  rr: 16,
  mv: 7.7,
  ...changes,
});

export const jsonLines = (records) => records.map((record) => `${JSON.stringify(record)}\n`).join('');

export const daysAgo = (days) => addDays(wallClock(BASE_ENV.TIME_ZONE)(new Date()).date, -days);
