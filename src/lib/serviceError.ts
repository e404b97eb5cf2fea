export type ServiceErrorKind = 'timeout' | 'unreachable' | 'refused' | 'invalidResponse';

/** The failure of a provider or device service, classified at the service boundary. */
export class ServiceError extends Error {
  readonly kind: ServiceErrorKind;
  /** The HTTP status of a refusal, if any. */
  readonly status: number | null;

  constructor(kind: ServiceErrorKind, message: string, status: number | null = null) {
    super(message);
    this.name = 'ServiceError';
    this.kind = kind;
    this.status = status;
  }
}
