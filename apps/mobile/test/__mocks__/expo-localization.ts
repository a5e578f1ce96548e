export const getLocales = jest.fn(() => [
  { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', measurementSystem: 'metric' },
]);
export const getCalendars = jest.fn(() => [{ timeZone: 'Europe/London', uses24hourClock: true }]);
export const useLocales = getLocales;
