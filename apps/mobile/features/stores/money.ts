import { currentLanguage } from '@/lib/text';

// From ISO 4217. Engines disagree on some currencies, and a stored amount must mean one thing.
const WHOLE = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND';

const decimalsOf = (currency: string): number =>
  WHOLE.includes(currency) ? 0 : THOUSANDTHS.includes(currency) ? 3 : 2;

export const toMajorUnits = (minor: number, currency: string): number =>
  minor / 10 ** decimalsOf(currency);
export const toMinorUnits = (major: number, currency: string): number =>
  Math.round(major * 10 ** decimalsOf(currency));

export function formatPrice(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return toMajorUnits(minor, currency).toLocaleString(currentLanguage(), {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}
