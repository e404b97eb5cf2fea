import { createMusicKitPlayer } from './musicKitPlayer';
import { requireBridge } from './requireBridge';
import { AirPlayPickerView, musicKitBridge } from '../../../modules/music-kit-bridge';
import { createMusicCatalog } from '../../api/music/createMusicCatalog';
import { MAX_UP_NEXT_COUNT } from '../../lib/music/playerState';
import type { MusicSource } from '../../services/music';
import { UNSUPPORTED_PERMISSION, type PermissionAdapter } from '../permissionAdapter';

export const musicPermission: PermissionAdapter = musicKitBridge
  ? {
      getStatus: () => requireBridge().getAuthorizationStatus(),
      requestAccess: () => requireBridge().requestAuthorization(),
    }
  : UNSUPPORTED_PERMISSION;

export function createMusicSource(): MusicSource {
  return {
    // Observation requires authorisation, and this is the first call after it is granted.
    checkSubscription: async () => {
      await requireBridge().startObservation(MAX_UP_NEXT_COUNT);
      return requireBridge().checkSubscription();
    },
    observeSubscription: (listener) => {
      const subscription = musicKitBridge?.addListener('onSubscriptionChange', ({ isSubscribed }) =>
        listener(isSubscribed),
      );
      return () => subscription?.remove();
    },
    catalog: createMusicCatalog({
      getStorefront: () => requireBridge().getStorefront(),
      fetchResource: (path) => requireBridge().fetchResource(path),
    }),
    player: createMusicKitPlayer(),
    outputList: null,
    OutputPicker: AirPlayPickerView,
  };
}
