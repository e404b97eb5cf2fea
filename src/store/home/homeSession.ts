import { createAccessoryStore, type AccessoryStore } from './accessoryStore';
import { createCameraPresenter, type CameraPresenter } from './cameraPresenter';
import { createCommandSender, type CommandSender } from './commandSender';
import type { HomeSource } from '../../services/home';

export interface HomeSession {
  accessories: AccessoryStore;
  cameraPresenter: CameraPresenter;
  sendCommand: CommandSender;
}

export function createHomeSession(source: HomeSource): HomeSession {
  const accessories = createAccessoryStore();
  return {
    accessories,
    cameraPresenter: createCameraPresenter(),
    sendCommand: createCommandSender(source, accessories),
  };
}
