import type { RecipeCategory } from '../../src/lib/recipes/search';
import shakshukaPhoto from '../assets/recipes/dish-1.webp';
import curryPhoto from '../assets/recipes/dish-2.webp';
import saladPhoto from '../assets/recipes/dish-3.webp';
import pastaPhoto from '../assets/recipes/dish-4.webp';

interface SampleDish {
  title: string;
  categories: RecipeCategory[];
  photo?: number;
  ingredients: string[];
  steps: string[];
}

export const SAMPLE_DISHES: SampleDish[] = [
  {
    title: 'Shakshuka',
    categories: ['Breakfast', 'Vegetarian'],
    photo: shakshukaPhoto,
    ingredients: [
      '2 tbsp olive oil',
      '1 onion',
      '1 red pepper',
      '800 g tomatoes',
      '1 tsp cumin',
      '2 tsp paprika',
      '4 eggs',
      'Parsley',
    ],
    steps: [
      'Slice the onion and the red pepper into thin strips.',
      'Warm the oil in a wide pan and soften the onion and pepper for 6 to 8 minutes.',
      'Pour in the tomatoes, stir in the cumin and paprika, and simmer for 10 minutes until thick.',
      'Press four hollows into the sauce and crack an egg into each.',
      'Cover and cook for 5 minutes, then rest off the heat for 90 seconds.',
      'Scatter with parsley and take the pan to the table.',
    ],
  },
  {
    title: 'Coconut chicken curry',
    categories: ['Chicken'],
    photo: curryPhoto,
    ingredients: [
      '600 g chicken thighs',
      '3 tbsp curry paste',
      '1 (400 ml) tin coconut milk',
      'Juice of 1 lime',
    ],
    steps: [
      'Fry the curry paste for a minute, then turn the chicken in it.',
      'Add the coconut milk and simmer for half an hour.',
      'Sharpen with the lime.',
    ],
  },
  {
    title: 'Pea and tomato salad',
    categories: ['Vegan', 'Vegetarian'],
    photo: saladPhoto,
    ingredients: ['300 g peas', '12 cherry tomatoes', '1½ tbsp olive oil', 'Mint'],
    steps: [
      'Boil the peas for 2 minutes and cool them under the tap.',
      'Toss with the tomatoes, oil and mint.',
    ],
  },
  {
    title: 'Slow tomato pasta',
    categories: ['Pasta', 'Vegan'],
    photo: pastaPhoto,
    ingredients: ['500 g tomatoes', '3 garlic cloves', '¼ cup (60 ml) olive oil', '350 g pasta'],
    steps: [
      'Roast the tomatoes, garlic and oil at 150 °C for 1 hour and 15 minutes.',
      'Boil the pasta for 9 minutes and stir it through.',
    ],
  },
  {
    title: 'Sunday beef and barley stew with carrots and a spoonful of mustard',
    categories: ['Beef'],
    ingredients: [
      '750 g beef shin',
      '4 carrots',
      '100 g barley',
      '1 litre stock',
      '2 tbsp tomato purée',
      'Mustard',
    ],
    steps: [
      'Dry the beef well and brown it in three batches, allowing 4 minutes for each and leaving space between the pieces so that they colour instead of steaming. Return it all to the pot with the carrots, barley, purée and stock, scrape up whatever has stuck to the base, then cover and leave on the lowest heat for 2½ hours, adding a splash of water if the barley starts to catch.',
      'Serve with mustard.',
    ],
  },
  {
    title: 'Baked cod with tomatoes',
    categories: ['Seafood'],
    ingredients: ['4 cod fillets', '250 g tomatoes', '2 tbsp capers'],
    steps: ['Tuck the cod among the tomatoes and capers.', 'Bake at 200 °C for 12–15 minutes.'],
  },
  {
    title: 'Pear crumble',
    categories: ['Dessert', 'Vegetarian'],
    ingredients: ['5 pears', '150 g flour', '100 g butter', '⅓ cup sugar', 'Crème fraîche'],
    steps: [
      'Rub the flour, butter and sugar into crumbs and heap them over the sliced pears.',
      'Bake for 35 to 40 minutes at 180 C. Serve with crème fraîche.',
    ],
  },
];
