import type { Unsubscribe } from './subscription';
import type { CommandOrigin } from '../lib/commands/command';

export interface CommandRequest {
  /** Not yet validated. */
  link: string;
  origin: CommandOrigin;
}

/** Requests from outside the app: links, App Intents, clock intents and quick actions. */
export interface CommandSource {
  hasSiri: boolean;
  /** Delivers each request once. One that arrives without a subscriber waits for the next one. */
  subscribe: (listener: (request: CommandRequest) => void) => Unsubscribe;
}

export interface RequestQueue extends Pick<CommandSource, 'subscribe'> {
  enqueueRequest: (request: CommandRequest) => void;
}

export function createRequestQueue(): RequestQueue {
  const pendingRequests: CommandRequest[] = [];
  let subscriber: ((request: CommandRequest) => void) | null = null;
  return {
    enqueueRequest: (request) => (subscriber ? subscriber(request) : void pendingRequests.push(request)),
    subscribe: (listener) => {
      subscriber = listener;
      for (const request of pendingRequests.splice(0)) listener(request);
      return () => {
        subscriber = null;
      };
    },
  };
}
