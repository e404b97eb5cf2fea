import { StyleSheet } from 'react-native';

import { throwServiceError } from './homeKitErrors';
import { HomeKitCameraView, type HomeKitBridgeModule } from '../../../modules/home-kit-bridge';
import { SECOND_MS } from '../../lib/time/durations';
import type { CameraMedia, CameraSource, StreamState } from '../../services/home';
import { applyTimeout, REQUEST_TIMEOUT_MS } from '../../services/timeout';

/** A battery doorbell may never answer the first request. */
const START_ATTEMPT_COUNT = 2;
const STOP_TIMEOUT_MS = 3 * SECOND_MS;

interface StreamRequest {
  isLive: boolean;
  onStateChange: (state: StreamState) => void;
}

function createMedia(profileId: string, isLive: boolean, revision: number): CameraMedia {
  return {
    renderView: () =>
      HomeKitCameraView ? (
        <HomeKitCameraView
          profileId={profileId}
          isLive={isLive}
          revision={revision}
          style={StyleSheet.absoluteFill}
        />
      ) : null,
  };
}

export function createHomeKitCameras(bridge: HomeKitBridgeModule): CameraSource {
  const requests = new Map<string, StreamRequest>();
  const lastStops = new Map<string, Promise<boolean>>();

  /** Resolves to whether the camera reports that it is streaming. An error or a timeout counts as false. */
  function sendStreamCommand(
    command: 'startStream' | 'stopStream',
    profileId: string,
    timeoutMs: number,
  ): Promise<boolean> {
    let subscription: { remove: () => void } | undefined;
    const report = new Promise<boolean>((resolve, reject) => {
      subscription = bridge.addListener('onStreamStateChange', (event) => {
        if (event.profileId === profileId) resolve(event.isStreaming);
      });
      bridge[command](profileId).catch(reject);
    });
    return applyTimeout(report, timeoutMs)
      .catch(() => false)
      .finally(() => subscription?.remove());
  }

  function stopStream(profileId: string): void {
    lastStops.set(profileId, sendStreamCommand('stopStream', profileId, STOP_TIMEOUT_MS));
  }

  function failRequest(profileId: string): void {
    const request = requests.get(profileId);
    requests.delete(profileId);
    request?.onStateChange({ status: 'failed' });
  }

  async function startStream(profileId: string, request: StreamRequest, attemptCount: number): Promise<void> {
    const isClosed = (): boolean => requests.get(profileId) !== request;
    await lastStops.get(profileId);
    if (isClosed()) return;
    request.isLive = await sendStreamCommand('startStream', profileId, REQUEST_TIMEOUT_MS);
    if (isClosed()) return;
    if (request.isLive) {
      request.onStateChange({ status: 'live', media: createMedia(profileId, true, Date.now()) });
      // A camera without a microphone rejects this, and its video still plays.
      await bridge.setStreamAudioMode(profileId, false).catch(() => undefined);
      return;
    }
    stopStream(profileId);
    if (attemptCount > 1) await startStream(profileId, request, attemptCount - 1);
    else failRequest(profileId);
  }

  bridge.addListener('onStreamStateChange', ({ profileId, isStreaming }) => {
    const request = requests.get(profileId);
    if (isStreaming && !request) stopStream(profileId);
    if (!isStreaming && request?.isLive) failRequest(profileId);
  });

  return {
    takeSnapshot: async (profileId) => {
      const capturedAt = await bridge.takeSnapshot(profileId).catch(throwServiceError);
      return { capturedAt, media: createMedia(profileId, false, capturedAt) };
    },
    openStream: (profileId, onStateChange) => {
      const request = { isLive: false, onStateChange };
      requests.set(profileId, request);
      void startStream(profileId, request, START_ATTEMPT_COUNT);
      return () => {
        if (requests.get(profileId) !== request) return;
        requests.delete(profileId);
        stopStream(profileId);
      };
    },
    setTalking: async (profileId, isTalking) => {
      const request = requests.get(profileId);
      try {
        await applyTimeout(bridge.setStreamAudioMode(profileId, isTalking).catch(throwServiceError));
      } catch (error) {
        // Ending the stream is the only other way to release the microphone.
        if (!isTalking && request && requests.get(profileId) === request) stopStream(profileId);
        throw error;
      }
    },
  };
}
