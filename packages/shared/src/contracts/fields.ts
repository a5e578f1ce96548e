import { z } from 'zod';
import { withoutHiddenCodes } from '../rules/plain-text.ts';

// A custom message is a text key in the `validation` namespace; each side translates it.

export const id = z.uuid();
export const byId = z.object({ id });
export const nothing = z.object({});
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const isStorable = (text: string): boolean => !text.includes('\0') && !/\p{Surrogate}/u.test(text);

/** Text exactly as given, as in a cursor. */
export const storableText = z.string().refine(isStorable);

/** Free text that may span lines. */
export const paragraph = (max: number) =>
  z.string().trim().max(max).refine(isStorable, 'validation:characters');

/** One line of text: breaks and other control characters become spaces. */
export const optionalLine = (max: number) =>
  z
    .string()
    .refine(isStorable, 'validation:characters')
    .overwrite((text) =>
      withoutHiddenCodes(text)
        .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
        .trim(),
    )
    .max(max);

export const line = (max: number) => optionalLine(max).min(1, 'validation:required');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'validation:email');

export const sixDigits = z.string().regex(/^\d{6}$/, 'validation:sixDigits');

/** An ISO 8601 moment with its offset. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine((text) => text >= '1970' && text < '3000', 'validation:date');

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Query strings carry only text. */
export const queryNumber = (range: z.ZodNumber) =>
  z
    .union([z.number(), z.string().trim().min(1)])
    .pipe(z.coerce.number<number | string>())
    .pipe(range);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const paging = {
  cursor: z.string().max(600).optional(),
  limit: queryNumber(z.number().int().min(1).max(500)).default(50),
};

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorEnvelope = z.object({
  code: z.string(),
  reason: z.string(),
  requestId: z.string(),
  /** For `invalid_input`, `fields` maps each field's path to its message. */
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorEnvelope = z.infer<typeof errorEnvelope>;
