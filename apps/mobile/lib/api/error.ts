import { errorEnvelope } from '@latchway/shared/contracts/fields';
import { t } from '@/lib/text';

/** A call that failed. `reason` is the sentence to show; `status` is 0 when nothing answered. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(reason);
  }

  static noConnection(): ApiError {
    return new ApiError(0, 'no_connection', t('core:noConnection'));
  }

  static fromAnswer(status: number, body: unknown): ApiError {
    const envelope = errorEnvelope.safeParse(body).data;
    // Anything else came from a proxy or a captive portal, so the server was not reached.
    if (!envelope) return ApiError.noConnection();
    return new ApiError(status, envelope.code, envelope.reason, envelope.details);
  }

  /** The server may or may not have acted, so the same request is worth sending again. */
  get isUnsettled(): boolean {
    return this.status === 0 || this.status >= 500;
  }

  /** The server's message for each field that it refused. */
  get fields(): Record<string, string> {
    return (this.details.fields as Record<string, string> | undefined) ?? {};
  }
}

export const reasonOf = (error: unknown): string =>
  error instanceof ApiError ? error.reason : t('core:unexpected');
