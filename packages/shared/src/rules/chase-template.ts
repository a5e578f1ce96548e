export const MAX_CHASE_TEMPLATE = 300;
export const CHASE_PLACEHOLDERS = ['name', 'key', 'due'] as const;
export type ChaseValues = Record<(typeof CHASE_PLACEHOLDERS)[number], string>;

const PLACEHOLDER = /\{\s*(name|key|due)\s*\}/gi;

/** One pass, so a name that looks like a placeholder stays as it was typed. */
export const fillChaseTemplate = (template: string, values: ChaseValues): string =>
  template.replace(
    PLACEHOLDER,
    (_, name: string) => values[name.toLowerCase() as keyof ChaseValues],
  );

export const hasUnknownPlaceholder = (template: string): boolean =>
  /[{}]/.test(template.replace(PLACEHOLDER, ''));

/** Whatever a phone would make tappable: a scheme, a bare domain or an IP address. */
export const containsLink = (text: string): boolean =>
  /:\/\/|[\p{L}\p{N}][.。]\p{L}{2,}|(?:^|[^\d.])\d{1,3}(\.\d{1,3}){3}(?!\.?\d)/u.test(
    text.normalize('NFKC').replace(/\p{Cf}/gu, ''),
  );

/** Placeholders count as words, so `{name}.com` is a link too. */
export const templateContainsLink = (template: string): boolean =>
  containsLink(template.replace(PLACEHOLDER, 'word'));

// The GSM 03.38 alphabet. Characters of its extension table take two places.
const GSM_BASIC = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
const GSM_EXTENDED = new Set('\f^{}\\[~]|€');

export interface SmsLength {
  /** Places used, as the network counts them. */
  length: number;
  /** How many texts the message is sent and billed as. */
  segments: number;
  /** Characters outside the GSM alphabet. One is enough to cut a text from 160 places to 70. */
  wideCharacters: string[];
}

export function measureSms(text: string): SmsLength {
  const characters = Array.from(text);
  const wideCharacters = [...new Set(characters)].filter(
    (character) => !GSM_BASIC.has(character) && !GSM_EXTENDED.has(character),
  );
  const isWide = wideCharacters.length > 0;
  const length = isWide
    ? text.length
    : text.length + characters.filter((character) => GSM_EXTENDED.has(character)).length;
  const [single, joined] = isWide ? [70, 67] : [160, 153];
  return { length, segments: length <= single ? 1 : Math.ceil(length / joined), wideCharacters };
}

/** Phone keyboards type curly quotes and long dashes, and one of them can triple the cost of a text. */
export const withPlainPunctuation = (text: string): string =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/…/g, '...')
    .replace(/[\u00a0\u202f]/g, ' ');
