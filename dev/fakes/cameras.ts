import { Asset } from 'expo-asset';

import type { FakeContext } from './fakeContext';
import { SECOND_MS } from '../../src/lib/time/durations';
import type { CameraMedia, CameraSource, StreamState } from '../../src/services/home';
import gardenClip from '../sample/cameras/garden.mp4';
import gardenPicture from '../sample/cameras/garden.webp';
import porchPicture from '../sample/cameras/porch.webp';
import visitorClip from '../sample/cameras/visitor.mp4';

const SNAPSHOT_AGE_MS = 8 * SECOND_MS;

export interface FakeCameras extends CameraSource {
  /** One entry per open stream. */
  streams: Set<{ accessoryId: string }>;
  talkingIds: Set<string>;
}

function getMedia(assetId: number): CameraMedia {
  return { url: Asset.fromModule(assetId).uri };
}

export function createFakeCameras(context: FakeContext): FakeCameras {
  const streams: FakeCameras['streams'] = new Set();
  const talkingIds = new Set<string>();
  return {
    streams,
    talkingIds,
    takeSnapshot: async (accessoryId) => {
      await context.simulateNetworkCall('home');
      const media = getMedia(accessoryId === 'doorbell' ? porchPicture : gardenPicture);
      return { media, capturedAt: Date.now() - SNAPSHOT_AGE_MS };
    },
    openStream: (accessoryId, onStateChange) => {
      const stream = { accessoryId };
      const reportState = (state: StreamState): void => {
        if (streams.has(stream)) onStateChange(state);
      };
      streams.add(stream);
      context.simulateNetworkCall('cameraStream').then(
        () =>
          reportState({
            status: 'live',
            media: getMedia(accessoryId === 'doorbell' ? visitorClip : gardenClip),
          }),
        () => reportState({ status: 'failed' }),
      );
      return () => void streams.delete(stream);
    },
    setTalking: (accessoryId, isTalking) => {
      if (isTalking) talkingIds.add(accessoryId);
      else talkingIds.delete(accessoryId);
      return context.simulateNetworkCall('home');
    },
  };
}
