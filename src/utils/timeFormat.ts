import dayjs from 'dayjs';
import { formatCount } from './numberFormat';
import { DAY_MIN, HOUR_MIN } from './timeUnits';

type Instant = Date | string | number;

export function formatClockTime(time: Instant): string {
  return dayjs(time).format('HH:mm');
}

/** Returns "Today", "Yesterday", "5 Jan" or, in another year, "5 Jan 2026". */
export function formatDay(time: Instant, now: Date): string {
  const day = dayjs(time);
  if (day.isSame(now, 'day')) {
    return 'Today';
  }
  if (day.add(1, 'day').isSame(now, 'day')) {
    return 'Yesterday';
  }
  return day.format(day.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatDayAndTime(time: Instant, now: Date): string {
  return `${formatDay(time, now)} ${formatClockTime(time)}`;
}

export function formatFullTimestamp(time: Instant): string {
  return dayjs(time).format('D MMM YYYY [at] HH:mm');
}

/** Like formatDayAndTime, but omits "Today". */
export function formatShortTimestamp(time: Instant, now: Date): string {
  return dayjs(time).isSame(now, 'day')
    ? formatClockTime(time)
    : formatDayAndTime(time, now);
}

/** Returns "11:40" for today, "11:40 tomorrow" or "11:40 on Thu". */
export function formatUpcomingTime(time: Instant, now: Date): string {
  const day = dayjs(time);
  if (day.isSame(now, 'day')) {
    return formatClockTime(time);
  }
  const isTomorrow = day.subtract(1, 'day').isSame(now, 'day');
  return day.format(isTomorrow ? 'HH:mm [tomorrow]' : 'HH:mm [on] ddd');
}

/** Formats 220 as "3 h 40 min". */
export function formatHoursAndMinutes(totalMin: number): string {
  const hours = Math.floor(totalMin / HOUR_MIN);
  const minutes = totalMin % HOUR_MIN;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Rounds `totalMin` down to one unit: "25 min", "45 h" or "3 days". */
export function formatCoarseDuration(totalMin: number): string {
  if (totalMin < HOUR_MIN) {
    return `${Math.floor(totalMin)} min`;
  }
  if (totalMin < 2 * DAY_MIN) {
    return `${Math.floor(totalMin / HOUR_MIN)} h`;
  }
  return formatCount(Math.floor(totalMin / DAY_MIN), 'day');
}

export function formatAge(time: Instant, now: Date): string {
  const ageMin = dayjs(now).diff(time, 'minute');
  if (ageMin < 0) {
    return `${formatCoarseDuration(-ageMin)} ahead`;
  }
  return ageMin < 1 ? 'just now' : `${formatCoarseDuration(ageMin)} ago`;
}
