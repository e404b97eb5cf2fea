import type { ReactNode } from 'react';

import type { Unsubscribe } from './subscription';
import type { Accessory, Home, TargetState } from '../lib/home/accessory';

/** A picture or video: a URL, or a native view that fills its parent. */
export type CameraMedia = { url: string } | { renderView: () => ReactNode };

export interface Snapshot {
  media: CameraMedia;
  /** When the camera took the picture. Null if unknown. */
  capturedAt: number | null;
}

export type StreamState = { status: 'live'; media: CameraMedia } | { status: 'connecting' | 'failed' };

export type AlertKind = 'doorbell' | 'motion';

export type HomeEvent =
  | { type: 'homesChange' }
  | { type: 'accessoryChange'; accessory: Accessory }
  | { type: 'alert'; kind: AlertKind; accessoryId: string };

export interface CameraSource {
  takeSnapshot: (accessoryId: string) => Promise<Snapshot>;
  /** Returns a function that releases the stream, its sound and the microphone. */
  openStream: (accessoryId: string, onStateChange: (state: StreamState) => void) => () => void;
  /** Requires a live stream. */
  setTalking: (accessoryId: string, isTalking: boolean) => Promise<void>;
}

/** Every promise rejects with a `ServiceError`. Callers apply the timeout. */
export interface HomeSource extends CameraSource {
  /** Resolves to the last known states. Newer ones follow as events. */
  listHomes: () => Promise<Home[]>;
  /** Resolves once the accessory has accepted `target` and the change has been emitted. */
  setState: (accessoryId: string, target: TargetState) => Promise<void>;
  runScene: (sceneId: string) => Promise<void>;
  subscribe: (listener: (event: HomeEvent) => void) => Unsubscribe;
}
