import { unitForLocale, type DistanceUnit } from '@latchway/shared/rules/distance';
import { getLocales } from 'expo-localization';
import { currentLanguage, t } from '@/lib/text';

export const distanceUnit = (): DistanceUnit => unitForLocale(getLocales()[0].languageTag);

export const formatLength = (value: number, unit: DistanceUnit | 'm'): string =>
  t(`places:unit.${unit}`, { value: value.toLocaleString(currentLanguage()) });
