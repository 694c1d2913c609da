import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { t } from './index';

const HOUR = 60;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

export const formatDate = (iso: string): string => format(iso, isThisYear(iso) ? 'MMM d' : 'PP');

/** For a day that is the same everywhere, such as the first of the month. */
export const formatUtcDate = (iso: string): string => formatDate(`${iso.slice(0, 10)}T00:00`);

export const formatDateTime = (iso: string): string => format(iso, 'PP, p');

/** A length of time in its largest whole unit, such as "3 h". */
export function formatMinutes(minutes: number): string {
  if (minutes < HOUR) return t('time.minutes', { count: Math.max(1, Math.round(minutes)) });
  if (minutes < DAY) return t('time.hours', { count: Math.round(minutes / HOUR) });
  return t('time.days', { count: Math.round(minutes / DAY) });
}

export function formatAgo(iso: string): string {
  const minutes = differenceInMinutes(Date.now(), iso);
  if (minutes < 1) return t('time.now');
  return minutes < WEEK ? t('time.ago', { span: formatMinutes(minutes) }) : formatDate(iso);
}

export const formatTimeLeft = (iso: string): string => formatMinutes(differenceInMinutes(iso, Date.now()));
