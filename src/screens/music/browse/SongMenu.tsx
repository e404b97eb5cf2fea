import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Entrance } from '../../../components/Entrance';
import { ActionRow, FIELD_ROW_HEIGHT } from '../../../components/FieldRow';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { useRunPlayerCommand } from '../../../hooks/music/usePlayer';
import { useBackButton } from '../../../hooks/system/useBackButton';
import { useCloseSheet } from '../../../hooks/ui/useSheets';
import { useShowToast } from '../../../hooks/ui/useShowToast';
import type { Point } from '../../../lib/geometry';
import { clampNumber } from '../../../lib/math';
import type { MusicItem } from '../../../lib/music/catalog';
import type { QueuePosition } from '../../../services/music';
import { useTheme } from '../../../theme/ThemeProvider';
import { FLOATING_SHADOW, RADIUS } from '../../../theme/tokens';
import { useScreenLayout } from '../../../theme/useScreenLayout';

const MENU_WIDTH = 230;
const MENU_HEIGHT = 2 * FIELD_ROW_HEIGHT;

/** A popover beside `anchor`, a point in the window. Present it with `useOpenSheet`. */
export function SongMenu({ song, anchor }: { song: MusicItem; anchor: Point }): ReactNode {
  const { colors } = useTheme();
  const { windowSize, safePadding, margin } = useScreenLayout();
  const closeMenu = useCloseSheet();
  const runCommand = useRunPlayerCommand();
  const showToast = useShowToast();
  useBackButton(closeMenu);

  const left = clampNumber(anchor.x, MENU_WIDTH + margin, windowSize.width - margin) - MENU_WIDTH;
  const top = Math.min(
    anchor.y + margin,
    windowSize.height - safePadding.paddingBottom - margin - MENU_HEIGHT,
  );

  const enqueueSong = (position: QueuePosition): void => {
    closeMenu();
    runCommand(async (player) => {
      await player.enqueueTrack(song, position);
      showToast({ message: `Added “${song.title}” to the queue` });
    });
  };

  return (
    <>
      <Pressable role="button" aria-label="Close menu" style={StyleSheet.absoluteFill} onPress={closeMenu} />
      <Entrance
        role="dialog"
        aria-label={song.title}
        offsetY={-8}
        onAccessibilityEscape={closeMenu}
        style={[styles.menu, { left, top, backgroundColor: colors.surface }]}
      >
        <RowGroup>
          <ActionRow
            label="Play Next"
            leading={<Icon name="playlist-play" />}
            onPress={() => enqueueSong('next')}
          />
          <ActionRow
            label="Play Last"
            leading={<Icon name="playlist-plus" />}
            onPress={() => enqueueSong('last')}
          />
        </RowGroup>
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: MENU_WIDTH, borderRadius: RADIUS.tile, boxShadow: FLOATING_SHADOW },
});
