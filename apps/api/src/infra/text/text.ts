import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import type { Translate } from '@latchway/shared/contracts/validation';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { createInstance } from 'i18next';

const LOCALES = dirname(
  dirname(createRequire(import.meta.url).resolve('@latchway/shared/locales/en/validation.json')),
);

// Pages and mail escape what they show; here text stays as it was typed.
const i18next = createInstance({
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});
void i18next.init();

// A subject's server texts are laid over its app texts, in one namespace.
const files = readdirSync(LOCALES, { recursive: true, encoding: 'utf8' }).filter((file) =>
  file.endsWith('.json'),
);
for (const file of files.sort((a, b) => a.length - b.length)) {
  const texts = JSON.parse(readFileSync(join(LOCALES, file), 'utf8'));
  i18next.addResourceBundle(file.slice(0, 2), basename(file, '.json'), texts, true, true);
}

/** Keys are `namespace:key`. */
export const textIn =
  (language: Language): Translate =>
  (key, values) =>
    i18next.t(key, {
      lng: language,
      replace: values,
      count: values?.['count'] as number | undefined,
    });
