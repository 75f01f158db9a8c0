import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { type DayNumber, toLocalDate, toZonedTime, type ZonedTime } from './time';

/**
 * Sets the wall-clock time of a reading. One that was taken in another time zone keeps its UTC offset;
 * any other takes the offset that the phone's zone has at the new time.
 */
export function changeWallTime(time: ZonedTime, day: DayNumber, minuteOfDay: number): ZonedTime {
  const { utcOffsetMinutes } = time;
  if (toZonedTime(time.takenAt).utcOffsetMinutes === utcOffsetMinutes) {
    return toZonedTime(toLocalDate(day, minuteOfDay).getTime());
  }
  const takenAt = day * millisecondsInDay + (minuteOfDay - utcOffsetMinutes) * millisecondsInMinute;
  return { takenAt, utcOffsetMinutes };
}
