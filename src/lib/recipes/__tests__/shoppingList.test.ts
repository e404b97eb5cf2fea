import { describeListAddition, selectMissingTitles } from '../shoppingList';

test('an existing reminder accounts for one occurrence of a repeated ingredient', () => {
  expect(selectMissingTitles(['1 egg', 'Salt', '1 egg'], ['1 Egg '])).toEqual(['Salt', '1 egg']);
});

test.each([
  [3, 'Added 3 to Shopping'],
  [1, 'Added 1 to Shopping, 2 already there'],
  [0, 'Already on Shopping'],
])('adding %d of 3 reads "%s"', (addedCount, expected) => {
  expect(describeListAddition(addedCount, 3, 'Shopping')).toBe(expected);
});
