import type { IconName } from '../../components/Icon';
import type { AccentName } from '../../lib/appearance/appearance';
import type { RecipeCategory } from '../../lib/recipes/search';

interface DishArtwork {
  icon: IconName;
  accentName: AccentName;
}

export const CATEGORY_ARTWORK: Record<RecipeCategory, DishArtwork> = {
  Breakfast: { icon: 'egg-fried', accentName: 'amber' },
  Vegetarian: { icon: 'carrot', accentName: 'green' },
  Chicken: { icon: 'food-drumstick', accentName: 'orange' },
  Pasta: { icon: 'pasta', accentName: 'amber' },
  Seafood: { icon: 'fish', accentName: 'blue' },
  Beef: { icon: 'food-steak', accentName: 'pink' },
  Vegan: { icon: 'leaf', accentName: 'green' },
  Dessert: { icon: 'cupcake', accentName: 'violet' },
};

const DEFAULT_ARTWORK: DishArtwork = { icon: 'silverware-fork-knife', accentName: 'green' };

const TITLE_ARTWORK: [RegExp, DishArtwork][] = [
  [/soup|stew|curry|broth|chowder|\bdal\b/i, { icon: 'pot-steam', accentName: 'orange' }],
  [/fish|salmon|tuna|prawn|shrimp|\bcod\b/i, CATEGORY_ARTWORK.Seafood],
  [/chicken|turkey|duck/i, CATEGORY_ARTWORK.Chicken],
  [/beef|steak|pork|lamb/i, CATEGORY_ARTWORK.Beef],
  [/pasta|spaghetti|noodle|lasagn|macaroni/i, CATEGORY_ARTWORK.Pasta],
  [/\beggs?\b|omelet|pancake/i, CATEGORY_ARTWORK.Breakfast],
  [/cake|cookie|brownie|pudding|crumble|chocolate|muffin/i, CATEGORY_ARTWORK.Dessert],
  [/bread|loaf|toast|sandwich/i, { icon: 'bread-slice', accentName: 'amber' }],
  [/\brice\b|risotto|pilaf/i, { icon: 'rice', accentName: 'blue' }],
  [/salad/i, CATEGORY_ARTWORK.Vegan],
];

export function getDishArtwork(title: string): DishArtwork {
  return TITLE_ARTWORK.find(([pattern]) => pattern.test(title))?.[1] ?? DEFAULT_ARTWORK;
}
