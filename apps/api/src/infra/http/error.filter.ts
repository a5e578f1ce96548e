import { randomUUID } from 'node:crypto';
import type { ErrorEnvelope } from '@latchway/shared/contracts/fields';
import { describeIssue, type Translate } from '@latchway/shared/contracts/validation';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { isOutage } from '../database/sql-errors.ts';
import { Log } from '../log.ts';
import { textIn } from '../text/text.ts';
import { languageOf } from './language.ts';
import { FieldRefusal, notFound, Refusal } from './refusal.ts';

const MOST_FIELDS_REPORTED = 20;

export class InvalidInput extends Refusal {
  constructor(readonly issues: z.core.$ZodIssue[]) {
    super(400, 'invalid_input', 'errors:invalidField');
  }
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const refusal = toRefusal(error);
    const requestId: string = (response.locals['requestId'] ??= randomUUID());
    if (refusal.status >= 500)
      this.log.failure('Request failed', error, { requestId, route: request.route?.path });
    if (response.headersSent) return void response.destroy();
    const envelope: ErrorEnvelope = {
      code: refusal.code,
      ...explain(refusal, textIn(languageOf(request))),
      requestId,
    };
    response.status(refusal.status).type('json').json(envelope);
  }
}

function explain(refusal: Refusal, t: Translate): Pick<ErrorEnvelope, 'reason' | 'details'> {
  if (refusal instanceof InvalidInput) {
    const problems = refusal.issues
      .slice(0, MOST_FIELDS_REPORTED)
      .map((issue) => [issue.path.join('.'), describeIssue(issue, t)] as const);
    const [field, problem] = problems[0]!;
    return {
      reason: field ? t(refusal.textKey, { field, problem }) : problem,
      details: { fields: Object.fromEntries(problems.toReversed()) },
    };
  }
  const reason = t(refusal.textKey, refusal.values);
  return {
    reason,
    details:
      refusal instanceof FieldRefusal ? { fields: { [refusal.field]: reason } } : refusal.details,
  };
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Refusal(503, 'unavailable', 'errors:unavailable');
  // Express and its body parser mark the faults that are the client's.
  const { status = 500, expose } = (error ?? {}) as { status?: number; expose?: boolean };
  if (status >= 500 || !(expose || error instanceof HttpException)) {
    return new Refusal(500, 'internal_error', 'errors:internal');
  }
  if (status === 404) return notFound();
  if (status === 413) return new Refusal(413, 'too_large', 'errors:tooLarge');
  return new Refusal(status, 'invalid_input', 'errors:notJson');
}
