import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useRunScene } from '../../components/home/useHomeControls';
import type { IconName } from '../../components/Icon';
import { useIsSceneRunning, useScenes } from '../../hooks/home/useScenes';
import { divideLength } from '../../lib/geometry';
import type { Scene } from '../../lib/home/accessory';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

/** HomeKit does not expose the icon that the user chose for a scene. */
const SCENE_ICONS: [RegExp, IconName][] = [
  [/morning|wake/i, 'weather-sunset-up'],
  [/leav|away|bye/i, 'exit-run'],
  [/arriv|home/i, 'home-import-outline'],
  [/dinner|lunch|breakfast|cook/i, 'silverware-fork-knife'],
  [/film|movie|cinema|\btv\b/i, 'movie-open'],
  [/night|sleep|bed/i, 'weather-night'],
];

function SceneButton({ scene, minWidth }: { scene: Scene; minWidth: number }): ReactNode {
  const { colors } = useTheme();
  const { isPhone } = useScreenLayout();
  const runScene = useRunScene();
  const isRunning = useIsSceneRunning(scene.id);
  return (
    <Button
      label={scene.name}
      aria-label={`${scene.name} scene`}
      icon={SCENE_ICONS.find(([pattern]) => pattern.test(scene.name))?.[1] ?? 'creation'}
      iconTint={colors.accent}
      isBusy={isRunning}
      style={
        isPhone
          ? null
          : [styles.card, { minWidth, backgroundColor: colors.card, borderColor: colors.hairline }]
      }
      onPress={() => runScene(scene)}
    />
  );
}

export function SceneRow(): ReactNode {
  const scenes = useScenes();
  const { isPhone, gap, pageSize } = useScreenLayout();
  if (!scenes?.length) return null;
  const minWidth = divideLength(pageSize.width, scenes.length, gap);
  return (
    <FlatList
      horizontal
      nestedScrollEnabled
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      data={scenes}
      contentContainerStyle={{ gap: isPhone ? SPACING.sm : gap }}
      renderItem={({ item }) => <SceneButton scene={item} minWidth={minWidth} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-start', minHeight: 62, borderWidth: 1, borderRadius: RADIUS.tile },
});
