import { createStore, type StoreApi } from 'zustand';

import type {
  AuthenticationOutcome,
  CryptoService,
  OwnerAuthenticationService,
} from '../../src/services/system';
import { getPinSecretKey } from '../../src/store/pinLock';

/** Not cryptographic. It is synchronous so that sample data can be built with it. */
function computeChecksum(text: string): string {
  return Array.from(text)
    .reduce((checksum, character) => (checksum * 31 + character.charCodeAt(0)) % 2 ** 47, 7)
    .toString(36);
}

export const fakeCrypto: CryptoService = {
  createId: () => Math.random().toString(36).slice(2),
  hashText: (text) => Promise.resolve(computeChecksum(text)),
};

/** Returns the secure storage keys and values that hold `pinsByOwnerId`. */
export function serializePins(pinsByOwnerId: Record<string, string>): Map<string, string> {
  const pinSalt = 'sample-salt';
  return new Map(
    Object.entries(pinsByOwnerId).map(([ownerId, pin]) => [
      getPinSecretKey(ownerId),
      JSON.stringify({ pinHash: computeChecksum(pinSalt + pin), pinSalt }),
    ]),
  );
}

export interface FakeOwnerAuthentication extends OwnerAuthenticationService {
  outcome: StoreApi<AuthenticationOutcome>;
}

export function createFakeOwnerAuthentication(): FakeOwnerAuthentication {
  const outcome = createStore<AuthenticationOutcome>(() => 'authenticated');
  return { outcome, authenticateOwner: () => Promise.resolve(outcome.getState()) };
}
