import type { z } from 'zod';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** The sentence for a failed check. Issues must come from a parse with `reportInput`. */
export function describeIssue(issue: z.core.$ZodIssue, t: Translate): string {
  if (issue.message.startsWith('validation:')) return t(issue.message);
  switch (issue.code) {
    case 'invalid_type':
      return t(issue.input == null ? 'validation:required' : 'validation:invalid');
    case 'too_big':
      return t(`validation:tooBig.${unitOf(issue.origin)}`, { limit: issue.maximum });
    case 'too_small':
      return t(`validation:tooSmall.${unitOf(issue.origin)}`, { limit: issue.minimum });
    case 'invalid_value':
      return t('validation:oneOf', { values: issue.values.join(', ') });
    default:
      return t('validation:invalid');
  }
}

const unitOf = (origin: string): string =>
  origin === 'string' || origin === 'array' ? origin : 'number';
