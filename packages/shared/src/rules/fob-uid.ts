import { z } from 'zod';

const SEPARATORS = /[\s:\u2010-\u2015-]/g;
const HEX_UID = /^[0-9A-F]{8,20}$/;

/** Eight bytes: E0, then the chip maker (ST, NXP, Infineon, TI, Fujitsu, EM, Fudan, Maxim). */
const ISO_15693 = /^E0(02|04|05|07|08|16|1D|2B)[0-9A-F]{12}$/;

export const reverseBytes = (hex: string): string => (hex.match(/../g) ?? []).reverse().join('');

/**
 * The one spelling under which a fob is stored, or null if the text is not a UID. An ISO 15693 UID
 * copied from an Android app or a USB reader arrives last byte first, and is turned round.
 */
export function normaliseFobUid(text: string): string | null {
  const hex = text.replace(SEPARATORS, '').replace(/[a-f]/g, (letter) => letter.toUpperCase());
  if (!HEX_UID.test(hex)) return null;
  if (hex.length !== 16 || ISO_15693.test(hex)) return hex;
  const reversed = reverseBytes(hex);
  return ISO_15693.test(reversed) ? reversed : hex;
}

export const fobUid = z
  .string()
  .max(64, 'validation:fobUid')
  .overwrite((text) => normaliseFobUid(text) ?? text)
  .regex(HEX_UID, 'validation:fobUid');
