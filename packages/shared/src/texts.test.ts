import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from './contracts/vocabulary.ts';

const ROOT = join(import.meta.dirname, '../../..');
const PLURAL = /_(zero|one|two|few|many|other)$/;

const filesIn = (folder: string, pattern: RegExp): string[] =>
  existsSync(folder)
    ? readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
        pattern.test(file),
      )
    : [];

const flatten = (value: unknown, path: string[] = []): [string, string][] =>
  typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value as object).flatMap(([key, inner]) => flatten(inner, [...path, key]));

/** Every text of a language, under a name such as `server/auth:mail.subject`. */
function textsOf(language: string): Map<string, string> {
  const folder = join(ROOT, 'packages/shared/locales', language);
  return new Map(
    filesIn(folder, /\.json$/).flatMap((file) => {
      const namespace = `${dirname(file) === '.' ? '' : 'server/'}${basename(file, '.json')}`;
      const texts = flatten(JSON.parse(readFileSync(join(folder, file), 'utf8')));
      return texts.map(([key, text]) => [`${namespace}:${key}`, text] as const);
    }),
  );
}

/** Ours are `{{name}}`; a chase template's are `{name}`. A singular may spell its count out. */
const placeholdersOf = (key: string, text: string): string =>
  [...new Set(text.match(/\{\{[^}]+\}\}|\{\w+\}/g))]
    .filter((placeholder) => !(key.endsWith('_one') && placeholder.startsWith('{{count')))
    .sort()
    .join();

const english = textsOf('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s texts', (language) => {
  const texts = textsOf(language);

  test('have every English key and no other', () => {
    expect([...english.keys()].filter((key) => !texts.get(key)?.trim())).toEqual([]);
    const extra = [...texts.keys()].filter((key) => !english.has(key.replace(/_many$/, '_other')));
    expect(extra).toEqual([]);
  });

  test('keep every placeholder', () => {
    const changed = [...texts].filter(([key, text]) => {
      const source = english.get(key);
      return source && placeholdersOf(key, source) !== placeholdersOf(key, text);
    });
    expect(changed).toEqual([]);
  });
});

describe('the keys written in code', () => {
  const namespaceOf = (key: string) => key.replace(/^server\//, '').split(':')[0];
  const namespaces = new Set([...english.keys()].map(namespaceOf));
  // A key also counts by its plural stem, and by each group that leads to it.
  const known = new Set(
    [...english.keys()].flatMap((key) => {
      const parts = key.replace(PLURAL, '').split('.');
      return parts.map((_, end) => parts.slice(0, end + 1).join('.'));
    }),
  );

  /** `'namespace:key'` anywhere, and `t('key')` in a file that translates with one namespace. */
  function keysIn(source: string): string[] {
    const named = [...source.matchAll(/'([\w-]+:[a-z][\w.]*)'/gi)].map(([, key]) => key!);
    const own = new Set([...source.matchAll(/useTranslation\('([\w-]+)'\)/g)].map(([, n]) => n));
    const bare = own.size === 1 ? [...source.matchAll(/\bt\(\s*'([\w.]+)'[,)]/g)] : [];
    return [
      ...named.filter((key) => namespaces.has(namespaceOf(key))),
      ...bare.map(([, key]) => `${[...own][0]}:${key}`),
    ];
  }

  test.each([
    ['apps/mobile/app', ['']],
    ['apps/mobile/components', ['']],
    ['apps/mobile/features', ['']],
    ['apps/mobile/lib', ['']],
    ['apps/api/src', ['', 'server/']],
    ['packages/shared/src', ['', 'server/']],
  ])('exist in English: %s', (folder, prefixes) => {
    const missing = filesIn(join(ROOT, folder), /(?<!\.test)\.tsx?$/).flatMap((file) =>
      keysIn(readFileSync(join(ROOT, folder, file), 'utf8'))
        .filter((key) => !prefixes.some((prefix) => known.has(prefix + key)))
        .map((key) => `${file}: ${key}`),
    );
    expect(missing).toEqual([]);
  });
});
