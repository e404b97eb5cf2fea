import { createStore, type StoreApi } from 'zustand';

import { MINUTE_MS } from '../../lib/time/durations';
import type { AlertKind } from '../../services/home';

/** `manual` is a live view that the user opened. */
export type CameraViewKind = AlertKind | 'manual';

/** How long each kind of view stays open after the last ring or touch. */
export const CAMERA_TIMEOUTS_MS: Record<CameraViewKind, number> = {
  doorbell: MINUTE_MS,
  motion: MINUTE_MS,
  manual: 5 * MINUTE_MS,
};

const MIN_MOTION_INTERVAL_MS = 5 * MINUTE_MS;

export interface CameraView {
  kind: CameraViewKind;
  accessoryId: string;
  openedAt: number;
}

/** Decides which camera fills the screen, and until when. */
export interface CameraPresenter {
  view: StoreApi<CameraView | null>;
  /** Null while the timeout is suspended. */
  closesAt: StoreApi<number | null>;
  missedRingAt: StoreApi<number | null>;
  openLiveView: (accessoryId: string) => void;
  /** Returns false if the alert is suppressed. */
  raiseAlert: (kind: AlertKind, accessoryId: string) => boolean;
  recordTouch: () => void;
  /** Keeps the view open until the returned function is called. */
  suspendTimeout: () => () => void;
  /** Returns to the live view that an alert interrupted, if any. */
  dismissView: () => void;
  closeAllViews: () => void;
}

export function createCameraPresenter(): CameraPresenter {
  const view = createStore<CameraView | null>(() => null);
  const closesAt = createStore<number | null>(() => null);
  const missedRingAt = createStore<number | null>(() => null);
  const lastMotionTimes = new Map<string, number>();
  let liveViewAccessoryId: string | null = null;
  let unansweredRingAt: number | null = null;
  let isSuspended = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    const kind = isSuspended ? undefined : view.getState()?.kind;
    closesAt.setState(kind ? Date.now() + CAMERA_TIMEOUTS_MS[kind] : null);
    if (kind) timeoutId = setTimeout(expireView, CAMERA_TIMEOUTS_MS[kind]);
  }

  function showView(kind: CameraViewKind, accessoryId: string | null): void {
    unansweredRingAt = kind === 'doorbell' ? Date.now() : null;
    view.setState(accessoryId === null ? null : { kind, accessoryId, openedAt: Date.now() }, true);
    restartTimeout();
  }

  function setLiveView(accessoryId: string | null): void {
    liveViewAccessoryId = accessoryId;
    showView('manual', accessoryId);
  }

  function dismissView(): void {
    setLiveView(view.getState()?.kind === 'manual' ? null : liveViewAccessoryId);
  }

  function expireView(): void {
    if (unansweredRingAt !== null) missedRingAt.setState(unansweredRingAt);
    dismissView();
  }

  function raiseMotionAlert(accessoryId: string): boolean {
    const elapsedMs = Math.abs(Date.now() - (lastMotionTimes.get(accessoryId) ?? -Infinity));
    if (view.getState() || elapsedMs < MIN_MOTION_INTERVAL_MS) return false;
    lastMotionTimes.set(accessoryId, Date.now());
    showView('motion', accessoryId);
    return true;
  }

  return {
    view,
    closesAt,
    missedRingAt,
    dismissView,
    openLiveView: setLiveView,
    closeAllViews: () => setLiveView(null),
    raiseAlert: (kind, accessoryId) => {
      if (kind === 'motion') return raiseMotionAlert(accessoryId);
      // A ring never interrupts Talk.
      if (!isSuspended) showView(kind, accessoryId);
      else if (view.getState()?.accessoryId !== accessoryId) missedRingAt.setState(Date.now());
      return true;
    },
    recordTouch: () => {
      unansweredRingAt = null;
      restartTimeout();
    },
    suspendTimeout: () => {
      unansweredRingAt = null;
      isSuspended = true;
      restartTimeout();
      return () => {
        isSuspended = false;
        restartTimeout();
      };
    },
  };
}
