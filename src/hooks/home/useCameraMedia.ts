import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../lib/time/durations';
import type { Snapshot, StreamState } from '../../services/home';
import { applyTimeout } from '../../services/timeout';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useIsVisible } from '../ui/visibility';

const SNAPSHOT_INTERVAL_MS = 15 * SECOND_MS;
const CONNECTING: StreamState = { status: 'connecting' };

/** Returns the last snapshot. It is renewed while the caller is visible and `isPolling`. */
export function useSnapshot(
  accessoryId: string,
  isPolling: boolean,
): { snapshot?: Snapshot; hasFailed: boolean } {
  const { home } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['snapshot', accessoryId],
    queryFn: () => applyTimeout(home.takeSnapshot(accessoryId)),
    enabled: isPolling,
    subscribed: useIsVisible(),
    staleTime: 0,
    refetchInterval: SNAPSHOT_INTERVAL_MS,
  });
  return { snapshot: data, hasFailed: isError };
}

export interface CameraFeed {
  stream: StreamState;
  snapshot: Snapshot | undefined;
  retryStream: () => void;
  /** Reports that the player cannot play the stream. */
  failStream: () => void;
}

/** Holds the stream and the audio session while the caller is visible, until the stream fails. */
export function useCameraFeed(accessoryId: string, hasVideo: boolean): CameraFeed {
  const { audio, home } = useServices();
  const [stream, setStream] = useState<StreamState>(CONNECTING);
  const isOpen = useIsVisible() && hasVideo && stream.status !== 'failed';
  // Cameras have few session slots, so no snapshot is requested beside a stream.
  const { snapshot } = useSnapshot(accessoryId, stream.status === 'failed');

  useEffect(() => {
    if (!isOpen) return undefined;
    const releaseSession = audio.acquireSession();
    const closeStream = home.openStream(accessoryId, setStream);
    return () => {
      closeStream();
      releaseSession();
      setStream((lastState) => (lastState.status === 'live' ? CONNECTING : lastState));
    };
  }, [accessoryId, audio, home, isOpen]);

  return {
    stream,
    snapshot,
    retryStream: () => setStream(CONNECTING),
    failStream: () => setStream({ status: 'failed' }),
  };
}

type TalkState = 'idle' | 'talking' | 'failed';

/** While the state is `talking`, the microphone is sent to the camera and the camera view stays open. */
export function useTalk(accessoryId: string): [TalkState, (state: TalkState) => void] {
  const { home } = useServices();
  const { cameraPresenter } = useSession().home;
  const [talkState, setTalkState] = useState<TalkState>('idle');

  useEffect(() => {
    if (talkState !== 'talking') return undefined;
    const resumeTimeout = cameraPresenter.suspendTimeout();
    const sendTalking = (isTalking: boolean): void =>
      void home.setTalking(accessoryId, isTalking).catch(() => setTalkState('failed'));
    sendTalking(true);
    return () => {
      sendTalking(false);
      resumeTimeout();
    };
  }, [accessoryId, cameraPresenter, home, talkState]);

  return [talkState, setTalkState];
}
