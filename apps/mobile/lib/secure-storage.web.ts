/** Browsers have no keychain; the content security policy keeps foreign scripts away from this. */
export const secureStorage = {
  get: async (key: string) => localStorage.getItem(key),
  set: async (key: string, value: string) => localStorage.setItem(key, value),
  remove: async (key: string) => localStorage.removeItem(key),
};
