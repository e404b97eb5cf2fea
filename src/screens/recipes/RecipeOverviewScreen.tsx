import type { ReactNode } from 'react';

import { RecipeOverview } from './RecipeOverview';
import { UNAVAILABLE_NOTICE } from './SavedResults';
import { HeaderTimerChip } from '../../components/clock/HeaderTimerChip';
import { IconButton } from '../../components/IconButton';
import { RetryButton } from '../../components/RetryButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { PageSkeleton } from '../../components/Skeleton';
import { StateCard } from '../../components/StateCard';
import { useFavourite } from '../../hooks/recipes/useSavedRecipes';
import { useViewedRecipe } from '../../hooks/recipes/useViewedRecipe';
import type { ScreenProps } from '../../navigation/types';
import { AREA_ACCENTS } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';

function FavouriteButton({ recipeId }: { recipeId: string }): ReactNode {
  const { isFavourite, toggleFavourite } = useFavourite(recipeId);
  return isFavourite ? (
    <IconButton icon="heart" label="Remove from favourites" variant="tinted" onPress={toggleFavourite} />
  ) : (
    <IconButton icon="heart-outline" label="Add to favourites" onPress={toggleFavourite} />
  );
}

export function RecipeOverviewScreen({ navigation, route }: ScreenProps<'RecipeOverview'>): ReactNode {
  const { listing } = route.params;
  const { recipe, isError, retryRequest } = useViewedRecipe(listing);

  const renderContent = (): ReactNode => {
    if (recipe) return <RecipeOverview recipe={recipe} />;
    if (recipe === null)
      return (
        <StateCard
          icon="magnify"
          title="Recipe not found"
          message="It may have been removed. Go back and choose another."
        />
      );
    return isError ? (
      <StateCard {...UNAVAILABLE_NOTICE}>
        <RetryButton onPress={retryRequest} />
      </StateCard>
    ) : (
      <PageSkeleton />
    );
  };
  const actions = (
    <>
      <HeaderTimerChip />
      {recipe ? <FavouriteButton recipeId={recipe.id} /> : null}
    </>
  );

  return (
    <ThemeScope accentName={AREA_ACCENTS.recipes}>
      <ScreenFrame
        isNested
        title={recipe ? 'Recipe' : listing.title}
        actions={actions}
        onClose={() => navigation.goBack()}
      >
        {renderContent()}
      </ScreenFrame>
    </ThemeScope>
  );
}
