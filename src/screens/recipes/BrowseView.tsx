import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryTiles } from './CategoryTiles';
import { RecipeBanner } from './RecipeBanner';
import { RecipeGrid } from './RecipeGrid';
import { OFFLINE_NOTICE, useSavedSections } from './SavedResults';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StateMessage } from '../../components/StateCard';
import { useCookingPosition, useCookingPositions } from '../../hooks/recipes/useCookingPositions';
import { useCachedRecipe } from '../../hooks/recipes/useSavedRecipes';
import { useIsOnline } from '../../hooks/system/useIsOnline';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { useScreenLayout } from '../../theme/useScreenLayout';

function ResumeBanner({ recipeId }: { recipeId: string }): ReactNode {
  const navigation = useNavigation();
  const recipe = useCachedRecipe(recipeId);
  const { stepIndex, clearPosition } = useCookingPosition(recipeId);
  const showToast = useShowToast();
  const ResumeButton = useScreenLayout().isPhone ? IconButton : Button;
  if (!recipe) return null;
  return (
    <RecipeBanner
      icon="chef-hat"
      title={recipe.title}
      message={`You’re on step ${stepIndex + 1} of ${recipe.steps.length}`}
    >
      <ResumeButton
        icon="play"
        label="Continue cooking"
        variant="primary"
        onPress={() => navigation.navigate('CookingMode', { recipe })}
      />
      <IconButton
        icon="close"
        label={`Stop cooking ${recipe.title}`}
        onPress={() =>
          showToast({ message: 'Stopped cooking', action: { label: 'Undo', onPress: clearPosition() } })
        }
      />
    </RecipeBanner>
  );
}

/** The page before any search. It sends no search request. */
export function BrowseView(): ReactNode {
  const { gap } = useScreenLayout();
  const isOnline = useIsOnline();
  const positions = useCookingPositions();
  const sections = useSavedSections('');
  return (
    <RecipeGrid
      sections={sections}
      header={
        <View style={{ gap }}>
          {positions.map(({ recipeId }) => (
            <ResumeBanner key={recipeId} recipeId={recipeId} />
          ))}
          {isOnline ? <CategoryTiles /> : <RecipeBanner {...OFFLINE_NOTICE} />}
        </View>
      }
      emptyState={
        <StateMessage
          icon="chef-hat"
          title="What shall we cook?"
          message="Your favourites and the recipes you open are kept here, ready even when you’re offline."
        />
      }
    />
  );
}
