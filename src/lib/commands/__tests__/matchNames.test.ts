import { matchMusic } from '../matchMusic';
import { matchNames } from '../matchNames';
import { matchReminderLists } from '../matchReminderLists';

const NAMES = ['Good night', 'Film night', 'Soirée', 'Kids’ bath & bed', 'Dinner', 'Dinner party', '🌙'];

test.each([
  ['GOODNIGHT', ['Good night']],
  [' soiree ', ['Soirée']],
  ['kids bath and bed', ['Kids’ bath & bed']],
  ['dinner', ['Dinner']],
  ['night', ['Good night', 'Film night']],
  ['din', []],
  ['?', []],
])('“%s” matches %j', (name, expectedNames) => {
  expect(matchNames(NAMES, name, String)).toEqual(expectedNames);
});

test('the default list is neither read-only nor hidden', () => {
  const lists = [{ id: 'shared', isReadOnly: true }, { id: 'work' }, { id: 'family' }];

  expect(matchReminderLists(lists, undefined, ['work'])).toEqual([{ id: 'family' }]);
});

test('a song in both the library and the catalogue is one candidate', () => {
  const song = { kind: 'song', title: 'Northbound', subtitle: 'The Estuary' };

  expect(
    matchMusic(
      [
        { ...song, id: 'library' },
        { ...song, id: 'catalogue' },
      ],
      'northbound',
    ),
  ).toEqual({
    candidates: [{ ...song, id: 'library' }],
  });
});
