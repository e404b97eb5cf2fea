import { addDays } from 'date-fns/addDays';

import type { ContactBirthday } from '../../src/lib/birthdays/birthday';
import type { HouseholdSize } from '../fakes/fakeContext';

const LARGE_CONTACT_COUNT = 5000;

const PEOPLE = [
  { name: 'Grandma', dayOffset: 2, age: 80 },
  { name: 'Uncle Theo', dayOffset: 9, age: 44 },
  { name: 'Priya Raman', dayOffset: 17, age: null },
  { name: 'Sam', dayOffset: 36, age: 9 },
  { name: 'Zoë Müller', dayOffset: 62, age: 37 },
  { name: 'Mum', dayOffset: 120, age: 41 },
  { name: 'Oscar', dayOffset: 201, age: 3 },
];

export function buildSampleBirthdays(now: Date, householdSize: HouseholdSize): ContactBirthday[] {
  if (householdSize === 'empty') return [];
  const birthdays = PEOPLE.map(({ name, dayOffset, age }) => {
    const date = addDays(now, dayOffset);
    return {
      id: name,
      name,
      year: age === null ? null : date.getFullYear() - age,
      month: date.getMonth() + 1,
      day: date.getDate(),
    };
  });
  const fillerCount = householdSize === 'large' ? LARGE_CONTACT_COUNT - birthdays.length : 0;
  return [
    ...birthdays,
    ...Array.from({ length: fillerCount }, (_, index) => ({
      id: `contact-${index}`,
      name: `Contact ${index + 1}`,
      year: 1950 + (index % 70),
      month: 1 + (index % 12),
      day: 1 + (Math.floor(index / 12) % 28),
    })),
  ];
}
