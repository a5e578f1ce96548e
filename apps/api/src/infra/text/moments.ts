import type { Language } from '@latchway/shared/contracts/vocabulary';

const LOCALES: Partial<Record<Language, string>> = { en: 'en-GB', pt: 'pt-PT' };
const formats = new Map<string, Intl.DateTimeFormat>();

/** `Sun 28 Mar, 14:00` on that zone's clocks, with plain spaces so that an SMS stays in its alphabet. */
export function momentIn(at: Date, timeZone: string, language: Language): string {
  const name = `${language} ${timeZone}`;
  let format = formats.get(name);
  if (!format) {
    format = new Intl.DateTimeFormat(LOCALES[language] ?? language, {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formats.set(name, format);
  }
  return format.format(at).replace(/\s/g, ' ');
}
