import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';

import { foldText } from '../text';

/** `month` is from 1 to 12. */
export interface Birthday {
  year: number | null;
  month: number;
  day: number;
}

export interface ContactBirthday extends Birthday {
  id: string;
  name: string;
}

export interface NextBirthday {
  /** The start of the day, in the device's zone. */
  date: Date;
  age: number | null;
}

export type UpcomingBirthday = ContactBirthday & NextBirthday;

/** Address books store 1604, 1900 or 1904 for an unknown year. */
const LAST_PLACEHOLDER_YEAR = 1904;

/** Today counts as next. 29 February falls on the 28th in a common year. */
export function getNextBirthday({ year, month, day }: Birthday, now: Date): NextBirthday {
  const getDateInYear = (targetYear: number): Date =>
    new Date(targetYear, month - 1, Math.min(day, getDaysInMonth(new Date(targetYear, month - 1))));
  const dateThisYear = getDateInYear(now.getFullYear());
  const date = dateThisYear < startOfDay(now) ? getDateInYear(now.getFullYear() + 1) : dateThisYear;
  const hasRealYear = year !== null && year > LAST_PLACEHOLDER_YEAR && year < date.getFullYear();
  return { date, age: hasRealYear ? date.getFullYear() - year : null };
}

/** Returns the next `count` birthdays, soonest first. A contact that is in several accounts counts once. */
export function listUpcomingBirthdays(
  birthdays: readonly ContactBirthday[],
  now: Date,
  count: number,
): UpcomingBirthday[] {
  // Ordering by month and day avoids building a date for each of thousands of contacts.
  const todayRank = (now.getMonth() + 1) * 100 + now.getDate();
  const getRank = ({ month, day }: Birthday): number => (month * 100 + day - todayRank + 1300) % 1300;

  const distinctBirthdays = new Map<string, ContactBirthday>();
  for (const birthday of [...birthdays].sort((first, second) => getRank(first) - getRank(second))) {
    if (distinctBirthdays.size === count) break;
    const key = `${getRank(birthday)}/${foldText(birthday.name)}`;
    if (!distinctBirthdays.get(key)?.year) distinctBirthdays.set(key, birthday);
  }
  return [...distinctBirthdays.values()].map((birthday) => ({
    ...birthday,
    ...getNextBirthday(birthday, now),
  }));
}
