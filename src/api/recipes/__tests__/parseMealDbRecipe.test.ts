import fc from 'fast-check';

import { parseMealDbRecipe } from '../parseMealDbRecipe';

function parseSteps(strInstructions) {
  return parseMealDbRecipe({ strIngredient1: 'Salt', strInstructions })?.steps ?? [];
}

test.each([
  '1\nAdd 1.5 tsp. salt.\n\n2\nBake.',
  '1. Add 1.5 tsp. salt. 2. Bake.',
  'STEP 1\r\nAdd 1.5 tsp. salt.\r\nstep 2\r\nBake.',
  'Step 1: Add 1.5 tsp. salt. Step 2: Bake.',
  '01.Add 1.5 tsp. salt.\n2)\tBake.',
  '1 Add 1.5 tsp. salt.\n2 Bake.',
  '▢\nAdd 1.5&nbsp;tsp. salt.\n▢ <b>Bake</b>.',
  'Add 1.5 tsp. salt.\u2028\u200b\nBake.',
])('%j is two steps', (instructions) => {
  expect(parseSteps(instructions)).toEqual(['Add 1.5 tsp. salt.', 'Bake.']);
});

test.each([
  ['STEP 1 - SAUCE\nStir well.', ['SAUCE: Stir well.']],
  ['For the glaze:\n1. Melt the jam.', ['For the glaze: Melt the jam.']],
  ['Crust\n▢\nRub in the butter.', ['Crust: Rub in the butter.']],
  ['Peel the pears\nslice them\nServe', ['Peel the pears', 'slice them', 'Serve']],
  ['Rinse the rice and\nleave it to drain.', ['Rinse the rice and leave it to drain.']],
  ['1.5 litres go in first.\n2 Tbsp. go in last.', ['1.5 litres go in first.', '2 Tbsp. go in last.']],
  ['Add the lemon\u00adherb butter.', ['Add the lemon-herb butter.']],
  ['1. Heat to gas mark 2. Bake.', ['Heat to gas mark 2. Bake.']],
])('%j gives %j', (instructions, expectedSteps) => {
  expect(parseSteps(instructions)).toEqual(expectedSteps);
});

test('a long paragraph is split at sentences and loses nothing', () => {
  const paragraph = Array(20).fill('Whisk in 2 tbsp. Marsala until smooth.').join(' ');

  const steps = parseSteps(paragraph);

  expect(steps.join(' ')).toBe(paragraph);
  expect(steps.filter((step) => step.length > 400 || !step.endsWith('smooth.'))).toEqual([]);
});

test('ingredients pair with their measures across blank slots', () => {
  const meal = {
    strInstructions: 'Mix.',
    strIngredient1: ' Flour ',
    strMeasure1: '200g ',
    strIngredient2: null,
    strMeasure2: ' ',
    strIngredient3: 'Salt',
    strMeasure3: 'To taste',
    strIngredient4: 'Flour',
    strMeasure4: null,
  };

  expect(parseMealDbRecipe(meal).ingredients).toEqual([
    { text: '200g Flour' },
    { text: 'Salt, to taste' },
    { text: 'Flour' },
  ]);
});

test('an arbitrary value is no recipe', () => {
  fc.assert(fc.property(fc.anything(), (raw) => parseMealDbRecipe(raw) === null));
});

test('arbitrary instructions give no blank step or box glyph', () => {
  const unit = fc.oneof(
    fc.constantFrom('\n', '1', '. ', 'STEP ', '▢', ':', '&#', ';', '<', 'Stir'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'large' }), (text) =>
      parseSteps(text).every((step) => step.trim() !== '' && !step.includes('▢')),
    ),
  );
});
