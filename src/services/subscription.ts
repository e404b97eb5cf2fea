export type Unsubscribe = () => void;

export interface Emitter<Payload> {
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
  emitEvent: (payload: Payload) => void;
  countListeners: () => number;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (payload) => [...listeners].forEach((listener) => listener(payload)),
    countListeners: () => listeners.size,
  };
}
