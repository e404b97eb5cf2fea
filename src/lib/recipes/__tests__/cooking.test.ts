import { createStepTimerLabel, listTimerDurations, selectStepIngredients } from '../cooking';

const INGREDIENTS = [
  '2 tbsp olive oil',
  '1 tsp sesame oil',
  '4 Tomatoes, chopped',
  '2 garlic cloves',
  '3 cloves',
  '1 egg',
  '2 chillies',
].map((text) => ({ text }));

test.each([
  ['Warm the olive oil.', ['2 tbsp olive oil']],
  ['Add the tomato, eggs and chilli.', ['4 Tomatoes, chopped', '1 egg', '2 chillies']],
  ['Stud with cloves.', ['3 cloves']],
  ['Boil 2 tbsp of water with the chopped herbs.', []],
])('"%s" uses %j', (step, expectedTexts) => {
  expect(selectStepIngredients(INGREDIENTS, step).map(({ text }) => text)).toEqual(expectedTexts);
});

test('a duration over the timer limit is not offered', () => {
  expect(listTimerDurations('Boil for 5 minutes and keep for 3 days.')).toEqual([300]);
});

test('a long title is shortened so that the label keeps its step', () => {
  expect(createStepTimerLabel('a'.repeat(80), 11)).toBe(`${'a'.repeat(49)}… (step 12)`);
});
