import { createHomeKitSource } from './createHomeKitSource';
import { homeKitBridge, type HomeKitBridgeModule } from '../../../modules/home-kit-bridge';
import { ServiceError } from '../../lib/serviceError';
import type { HomeSource } from '../../services/home';
import { UNSUPPORTED_PERMISSION, type PermissionAdapter } from '../permissionAdapter';

function rejectRequest(): Promise<never> {
  return Promise.reject(new ServiceError('refused', 'The HomeKitBridge native module is absent'));
}

const UNSUPPORTED_HOME: HomeSource = {
  listHomes: rejectRequest,
  setState: rejectRequest,
  runScene: rejectRequest,
  takeSnapshot: rejectRequest,
  setTalking: rejectRequest,
  openStream: () => () => undefined,
  subscribe: () => () => undefined,
};

function adaptHomeKitPermission(bridge: HomeKitBridgeModule): PermissionAdapter {
  return {
    getStatus: () => bridge.getAuthorizationStatus(),
    requestAccess: () => bridge.requestAuthorization(),
  };
}

export const HOME_PERMISSION = homeKitBridge ? adaptHomeKitPermission(homeKitBridge) : UNSUPPORTED_PERMISSION;

export function createDeviceHome(): HomeSource {
  return homeKitBridge ? createHomeKitSource(homeKitBridge) : UNSUPPORTED_HOME;
}
