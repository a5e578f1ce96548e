/** An answer of "no". `textKey` and `values` become its `reason`, in the caller's language. */
export class Refusal extends Error {
  details: Record<string, unknown> | undefined;
  keepsWrites = false;

  constructor(
    readonly status: number,
    readonly code: string,
    readonly textKey: string,
    readonly values: Record<string, unknown> = {},
  ) {
    super(code);
  }

  withDetails(details: Record<string, unknown>): this {
    this.details = details;
    return this;
  }

  /** Commits what the request wrote, such as a counted wrong try, instead of undoing it. */
  keepWrites(): this {
    this.keepsWrites = true;
    return this;
  }
}

/** A refusal that a form shows beside one field. */
export class FieldRefusal extends Refusal {
  constructor(
    readonly field: string,
    textKey: string,
    values?: Record<string, unknown>,
  ) {
    super(400, 'invalid_input', textKey, values);
  }
}

export const notFound = (): Refusal => new Refusal(404, 'not_found', 'errors:notFound');
export const forbidden = (): Refusal => new Refusal(403, 'forbidden', 'errors:forbidden');
export const signedOut = (): Refusal => new Refusal(401, 'unauthorized', 'errors:signedOut');

/** The first row. Row security hides other tenants' rows, so theirs are not found either. */
export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}
