import fc from 'fast-check';

import { parseCookbookWikitext } from '../parseCookbookWikitext';

const MARKUP_TOKENS = [
  '[[',
  ']]',
  '{{',
  '}}',
  '\n{|',
  '|',
  '<ref>',
  '<!--',
  '\n=',
  '\n#',
  "''",
  '&#',
  '[http:',
];

function parsePage({ ingredients = '* Salt', procedure = '# Mix.' }) {
  return parseCookbookWikitext(
    `{{Recipe summary\n| Servings = 4\n| Time = 1 hour}}\n==Ingredients==\n${ingredients}\n== Procedure ==\n${procedure}\n==Notes==\n* Keeps well.`,
  );
}

test.each([
  ['*1 [[Cookbook:Cup|cup]] [[Cookbook:Rice]]', '1 cup Rice'],
  ['* {{convert|5|g|oz|abbr=on}} {{cb|agar}}', '5 g agar'],
  ['* {{cvt|2|to|3|lb}} {{w|Brisket|beef}}', '2 to 3 lb beef'],
  ['* 1{{frac|1|2}} cups and {{frac|2}} tsp', '1 1/2 cups and 1/2 tsp'],
  ['* {{nowrap|{{frac|2|1|4}} cups}} {{lang|fr|crème}}', '2 1/4 cups crème'],
  ["* &frac12; '''lemon'''<ref name=a>{{cite|A book}}</ref><!-- ripe -->", '½ lemon'],
  ['* [https://example.org Basil][[File:Basil.jpg|thumb|Fresh [[basil]]]]', 'Basil'],
])('%s reads "%s"', (ingredients, text) => {
  expect(parsePage({ ingredients }).ingredients).toEqual([{ text }]);
});

test('a table gives grouped ingredients without ratios or totals', () => {
  const ingredients = [
    '{| class="wikitable"',
    "! Ingredient !! Count !! Volume !! Weight !! Baker's %",
    `|-\n| colspan="5" |'''Dough'''`,
    '|-\n|[[Cookbook:Flour|Flour]]\n|\n|2 cups\n|250 g\n|100%',
    '|-\n| Eggs || 2 ea. || – || – || 40%',
    '|-\n| Total || || || 350 g || 140%',
    '|}',
  ].join('\n');

  expect(parsePage({ ingredients }).ingredients).toEqual([
    { text: '2 cups Flour (250 g)', group: 'Dough' },
    { text: '2 Eggs', group: 'Dough' },
  ]);
});

test('headings and introductions attach to their steps', () => {
  const procedure =
    '===Preparation===\n#Knead.\n===Baking===\n# Meanwhile:\n#* Heat to {{convert|180|C|F}}.\n[[Category:Bread]]';

  expect(parsePage({ procedure }).steps).toEqual([
    'Preparation: Knead.',
    'Baking: Meanwhile: Heat to 180 °C.',
  ]);
});

test('a group keeps its heading and its introduction', () => {
  expect(parsePage({ ingredients: '===Glaze===\nFor one cake:\n* Jam' }).ingredients).toEqual([
    { text: 'Jam', group: 'Glaze: For one cake' },
  ]);
});

test('the summary gives servings and time', () => {
  expect(parsePage({})).toMatchObject({ servings: '4', totalTime: '1 hour' });
});

test('the steps can be a subsection of the ingredients', () => {
  expect(parseCookbookWikitext('==INGREDIENTS==\r\n*Tea\r\n===Method===\r\nBrew it.').steps).toEqual([
    'Brew it.',
  ]);
});

test.each([
  '',
  '#REDIRECT [[Cookbook:Tea]]',
  '==Ingredients==\n* Tea',
  '{{Cookbook help page}}\n==Ingredients==\n* Tea\n==Procedure==\n# Brew.',
])('%j is no recipe', (wikitext) => {
  expect(parseCookbookWikitext(wikitext)).toBeNull();
});

test('arbitrary markup after a step leaves that step intact', () => {
  const unit = fc.oneof(fc.constantFrom(...MARKUP_TOKENS), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(
      fc.string({ unit, size: 'large' }),
      (text) => parsePage({ procedure: `# Mix.\n${text}` }).steps[0] === 'Mix.',
    ),
  );
});

test.each(MARKUP_TOKENS)('parsing terminates on 15,000 repetitions of %j', (token) => {
  expect(parsePage({ procedure: `# Mix.\n${token.repeat(15_000)}` }).steps[0]).toBe('Mix.');
});
