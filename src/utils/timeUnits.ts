export const MINUTE_MS = 60_000;
export const HOUR_MIN = 60;
export const DAY_HOURS = 24;
export const DAY_MIN = DAY_HOURS * HOUR_MIN;
