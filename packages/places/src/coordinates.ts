import type { Point } from '@latchway/shared/rules/distance';
import plusCodes from 'pluscodes';

const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}\s*,[\s+]*${NUMBER}(?![\d.])`;

/** In order of trust: a link's pin comes before the centre of its view. */
const LINK_PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|sll|center|to)=(?:ll\\.)?${PAIR}`,
  `[?&]cp=${NUMBER}~${NUMBER}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `@${PAIR}`,
  `^geo:(?!0,0\\?)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** A bare pair needs decimals: “10, 12” is two house numbers. */
const DECIMAL_PAIR = /^[([]?\s*([-+]?\d{1,3}\.\d+)°?\s*[,;\s]\s*([-+]?\d{1,3}\.\d+)°?\s*[)\]]?$/;
const COMMA_DECIMAL_PAIR = /^([-+]?\d{1,3},\d{3,})[,;]?\s+([-+]?\d{1,3},\d{3,})$/;

const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*[°º]?\s*(?:(\d{1,2}(?:\.\d+)?)\s*['′’]\s*)?(?:(\d{1,2}(?:\.\d+)?)\s*(?:["″”]|'')\s*)?`;
const COMPASS_PAIR = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');

const onEarth = (lat: number, lng: number): Point | null =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;

export const isLink = (text: string): boolean =>
  /^(https?:\/\/|geo:|www\.|maps\.)|\.\w+\/maps/i.test(text);

/** Only the escapes of ASCII matter here, and `decodeURIComponent` throws on a stray percent sign. */
const unescapeLink = (link: string): string =>
  link.replace(/%([2-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

function fromCompass(text: string): Point | null {
  const parts = COMPASS_PAIR.exec(text)?.slice(1);
  if (!parts) return null;
  const angle = ([degrees, minutes = '0', seconds = '0', side]: string[]) =>
    (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600) *
    (/[SW]/i.test(side!) ? -1 : 1);
  return onEarth(angle(parts.slice(0, 4)), angle(parts.slice(4)));
}

/** The point that typed coordinates or a map link give. A link is read, never fetched. */
export function readCoordinates(typed: string): Point | null {
  const text = typed.replaceAll('−', '-').replace(/\s+/g, ' ').trim();
  const [patterns, source] = isLink(text)
    ? [LINK_PATTERNS, unescapeLink(text)]
    : [[DECIMAL_PAIR, COMMA_DECIMAL_PAIR], text];
  for (const pattern of patterns) {
    const [, lat, lng] = pattern.exec(source) ?? [];
    if (lat && lng) return onEarth(Number(lat.replace(',', '.')), Number(lng.replace(',', '.')));
  }
  return fromCompass(text);
}

const PLUS_CODE =
  /(?<![A-Z\d])((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})[2-9CFGHJMPQRVWX]{0,5}(?![A-Z\d])/i;
const FULL_CODE_LENGTH = 11;

/** A Plus Code to about 14 m, and the rest of the text, which places a shortened one. */
export function findPlusCode(
  typed: string,
): { code: string; isFull: boolean; rest: string } | null {
  const text = isLink(typed) ? unescapeLink(typed) : typed;
  const [whole, code] = PLUS_CODE.exec(text) ?? [];
  if (!whole || !code) return null;
  return {
    code: code.toUpperCase(),
    isFull: code.length === FULL_CODE_LENGTH,
    rest: text.replace(whole, ' '),
  };
}

export function decodePlusCode(code: string, near: Point = { lat: 0, lng: 0 }): Point | null {
  const full = plusCodes.expand(code, { latitude: near.lat, longitude: near.lng });
  const decoded = full && plusCodes.decode(full);
  return decoded ? onEarth(decoded.latitude, decoded.longitude) : null;
}
