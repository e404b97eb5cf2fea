import { musicKitBridge, type MusicKitBridgeModule } from '../../../modules/music-kit-bridge';
import { ServiceError } from '../../lib/serviceError';

export function requireBridge(): MusicKitBridgeModule {
  if (!musicKitBridge) throw new ServiceError('refused', 'MusicKitBridge exists on iOS only');
  return musicKitBridge;
}
