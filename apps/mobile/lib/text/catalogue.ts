import type { ResourceLanguage } from 'i18next';

/** Each JSON file of a language's folder is one namespace, named after the file. */
export const catalogueOf = (files: __MetroModuleApi.RequireContext): ResourceLanguage =>
  Object.fromEntries(files.keys().map((path) => [path.slice(2, -'.json'.length), files(path)]));
