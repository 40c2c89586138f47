import { HOUR_MS } from '../common/time.js';

// Billing months follow the calendar of Thailand, which has no daylight saving time.
const UTC_OFFSET_MS = 7 * HOUR_MS;

/** Returns `time` moved by `monthCount` months. A day that the target month lacks becomes its last day. */
export function addMonths(time, monthCount) {
  const date = new Date(time + UTC_OFFSET_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return date.setUTCFullYear(year, month, Math.min(date.getUTCDate(), lastDay)) - UTC_OFFSET_MS;
}

/** Counts from `startTime` every time, so a plan from 31 January resets on 28 February and again on 31 March. */
export function countWholeMonths(startTime, endTime) {
  let monthCount = 0;
  while (addMonths(startTime, monthCount + 1) <= endTime) monthCount += 1;
  return monthCount;
}
