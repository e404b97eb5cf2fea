import type { ReactNode } from 'react';

import { usePlayerState, useRunPlayerCommand } from '../../hooks/music/usePlayer';
import { getPositionSec, type PlayerState } from '../../lib/music/playerState';
import type { MusicPlayer } from '../../services/music';
import type { ButtonVariant } from '../buttonVariants';
import { IconButton } from '../IconButton';

const RESTART_THRESHOLD_SEC = 3;

interface TransportButtonProps {
  size?: number;
  variant?: ButtonVariant;
}

function canSkip({ currentEntry }: PlayerState): boolean {
  return currentEntry?.isLive === false;
}

function restartOrSkipBack(player: MusicPlayer): Promise<void> {
  const hasStarted = getPositionSec(player.getState(), Date.now()) > RESTART_THRESHOLD_SEC;
  return hasStarted ? player.seekToPosition(0) : player.skipToPrevious();
}

export function PlayPauseButton(props: TransportButtonProps): ReactNode {
  const runCommand = useRunPlayerCommand();
  const isPlaying = usePlayerState((state) => state.isPlaying);
  const isEmpty = usePlayerState((state) => state.currentEntry === null);
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      disabled={isEmpty}
      onPress={() => runCommand((player) => (isPlaying ? player.pausePlayback() : player.resumePlayback()))}
      {...props}
    />
  );
}

export function SkipButton({
  direction,
  size,
}: {
  direction: 'previous' | 'next';
  size?: number;
}): ReactNode {
  const runCommand = useRunPlayerCommand();
  const isEnabled = usePlayerState(canSkip);
  const isNext = direction === 'next';
  return (
    <IconButton
      icon={`skip-${direction}`}
      label={isNext ? 'Next track' : 'Previous track'}
      variant="plain"
      size={size}
      disabled={!isEnabled}
      onPress={() => runCommand(isNext ? (player) => player.skipToNext() : restartOrSkipBack)}
    />
  );
}
