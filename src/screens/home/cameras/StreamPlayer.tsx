import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Plays a stream that has a URL. The player is released on unmount. */
export function StreamPlayer({ url, onError }: { url: string; onError: () => void }): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.audioMixingMode = 'duckOthers';
  });
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
