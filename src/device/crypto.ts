import { randomUUID } from 'expo-crypto';

import type { CryptoService } from '../services/system';

export const deviceCrypto: CryptoService = { createId: randomUUID };
