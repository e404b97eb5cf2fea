import { Fields, getContactsAsync } from 'expo-contacts/legacy';

import type { BirthdaySource } from '../../services/calendar';

/** Uses the legacy API, because on Android the current one rejects the whole query for one malformed date. */
export const deviceBirthdays: BirthdaySource = {
  listBirthdays: async () => {
    const { data: contacts } = await getContactsAsync({ fields: [Fields.Name, Fields.Birthday] });
    return contacts.flatMap(({ id, name, birthday }) => {
      if (!name || !birthday?.day) return [];
      // The legacy API counts months from 0.
      return { id, name, year: birthday.year ?? null, month: birthday.month + 1, day: birthday.day };
    });
  },
};
