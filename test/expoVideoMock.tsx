import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { createEmitter } from '../src/services/subscription';

/** The players that have not been released. */
export const videoPlayers = new Set();

function createPlayer(source) {
  const statusChanges = createEmitter();
  const player = {
    source,
    playing: false,
    play: () => void (player.playing = true),
    addListener: (_eventName, listener) => ({ remove: statusChanges.subscribe(listener) }),
    emitStatusChange: statusChanges.emitEvent,
  };
  return player;
}

/** Like expo-video's hook, it runs `setup` once and releases the player on unmount. */
export function useVideoPlayer(source, setup) {
  const [player] = useState(() => {
    const newPlayer = createPlayer(source);
    setup(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    videoPlayers.add(player);
    return () => void videoPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView() {
  return <View testID="video-view" />;
}
