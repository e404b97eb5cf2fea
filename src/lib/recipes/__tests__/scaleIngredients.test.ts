import { scaleIngredients } from '../scaleIngredients';

test.each([
  ['1½ cups (375 g) water', 2, '3 cups (750 g) water'],
  ['1 1/2 cups milk', 0.5, '¾ cup milk'],
  ['2-⅓ cups flour', 2, '4⅔ cups flour'],
  ['25g/1oz sugar', 0.5, '12.5g/½oz sugar'],
  ['1,5 kg beef', 2, '3 kg beef'],
  ['1,000 g flour', 0.5, '500 g flour'],
  ['2–3 eggs', 2, '4–6 eggs'],
  ['2 x 400g tins tomatoes', 2, '4 x 400g tins tomatoes'],
  ['4 (6 oz) fillets', 0.5, '2 (6 oz) fillets'],
  ['4 carrots in 2 cm pieces', 2, '8 carrots in 2 cm pieces'],
  ['1 onion', 2, '2 onions'],
  ['1 large red Chilli, sliced', 2, '2 large red Chillies, sliced'],
  ['2 tomatoes (200 g)', 0.5, '1 tomato (100 g)'],
  ['2 garlic cloves', 0.5, '1 garlic clove'],
  ['1 bay leaf', 2, '2 bay leaves'],
  ['1 pinch black pepper', 2, '2 pinches black pepper'],
  ['1 heaped tsp pepper', 2, '2 heaped tsp pepper'],
  ['1 heaped tsp cloves', 0.5, '½ heaped tsp cloves'],
  ['1 lemon zest', 2, '2 lemon zest'],
  ['Juice of 1 lime', 2, 'Juice of 2 limes'],
  ['Juice of 1 lime', 0.5, 'Juice of ½ lime'],
])('"%s" at %d× is "%s"', (text, scale, expectedText) => {
  expect(scaleIngredients([{ text }], scale)).toEqual([{ text: expectedText, isUnscaled: false }]);
});

test.each([
  'Salt, to taste',
  '3cm piece ginger',
  'Type 00 flour',
  '00 flour',
  '1 large or 2 small onions',
  '2 cans (2 lb) beans',
  '1/0 cup milk',
])('"%s" is unchanged and marked', (text) => {
  expect(scaleIngredients([{ text }], 2)).toEqual([{ text, isUnscaled: true }]);
});
