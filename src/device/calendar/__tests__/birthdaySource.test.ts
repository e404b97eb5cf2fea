import { deviceBirthdays } from '../birthdaySource';

jest.mock('expo-contacts/legacy', () => ({
  Fields: {},
  getContactsAsync: async () => ({
    data: [
      { id: '1', name: 'Grandma', birthday: { month: 0, day: 31 } },
      { id: '2', name: 'Plumber' },
      { id: '3', birthday: { month: 4, day: 12 } },
    ],
  }),
}));

test('lists the named contacts that have a birthday, with months from 1', async () => {
  expect(await deviceBirthdays.listBirthdays()).toEqual([
    { id: '1', name: 'Grandma', year: null, month: 1, day: 31 },
  ]);
});
