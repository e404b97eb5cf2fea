import { ServiceError, type ServiceErrorKind } from '../../lib/serviceError';

/** The numbers are raw values of `HMError.Code`. */
const ERROR_KINDS: Record<string, ServiceErrorKind> = {
  ERR_HOMEKIT_4: 'unreachable', // accessoryNotReachable
  ERR_HOMEKIT_8: 'timeout', // operationTimedOut
  ERR_HOMEKIT_54: 'unreachable', // communicationFailure
};

export function throwServiceError({ code = '', message }: Error & { code?: string }): never {
  throw new ServiceError(ERROR_KINDS[code] ?? 'refused', message);
}
