export const provinces = [...'京津冀晋蒙辽吉黑沪苏浙皖闽赣鲁豫鄂湘粤桂琼渝川贵云藏陕甘青宁新'];

const province = `[${provinces.join('')}]`;
// O is each province's own issuing office, and none uses I. A serial has neither letter.
const issuer = `${province}[A-HJ-Z]`;
const sign = '[A-HJ-NP-Z\\d]';
const atMostTwoLetters = '(?!(?:\\d*[A-Z]){3})';
// D and F came first. A to K followed as cities ran out of numbers, and then P.
const energy = '[A-HJKP]';

/** The civil plates of the national standard, GA 36, and the fire service's. */
const formats = {
  ordinary: `${issuer}${atMostTwoLetters}${sign}{5}`,
  smallNewEnergy: `${issuer}${energy}${sign}\\d{4}`,
  largeNewEnergy: `${issuer}\\d{5}${energy}`,
  specialUse: `${issuer}${sign}{4}[挂学警试超]`,
  hongKongAndMacao: `粤Z${sign}{4}[港澳]`,
  consulate: `(?:${province}\\d|${issuer})\\d{4}领`,
  fireAndRescue: `${province}[XS]${sign}{4}应急`,
  embassy: '\\d{6}使|使\\d{6}',
};

const platePattern = new RegExp(`^(?:${Object.values(formats).join('|')})$`);

const compact = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}·•●⸱‧∙⋅・.。‐-―−-]/gu, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase());

/** A plate in upper case with no separators, or null when no such plate is issued. */
export function parsePlate(text: string): string | null {
  const plate = compact(text);
  return platePattern.test(plate) ? plate : null;
}

/** `京A12345` becomes `京A·12345`, as it is stamped. */
export const formatPlate = (plate: string) => plate.replace(/^(.[A-Z])/, '$1·');

export const isNewEnergy = (plate: string) => /^.[A-Z\d]{7}$/.test(plate);

/** Puts a province in front of what was typed, in place of any that is there. */
export const withProvince = (chosen: string, text: string) =>
  chosen + text.trim().replace(new RegExp(`^${province}`), '');

const shortestPart = 3;

/** Finds the cars whose plate the camera could not read. */
export const unreadPart = '?';

/** Enough of a plate to search by. */
export function parsePlatePart(text: string): string | null {
  const part = compact(text);
  const readable = /^[\p{L}\d]{1,8}$/u.test(part) && part.length >= shortestPart;
  return readable || part === unreadPart ? part : null;
}

/** Every part that finds this plate. Firestore cannot search inside text, so these are stored. */
export function partsOf(plate: string | null): string[] {
  if (plate === null) return [unreadPart];
  const parts = new Set<string>();
  for (let start = 0; start < plate.length; start++)
    for (let end = start + shortestPart; end <= plate.length; end++)
      parts.add(plate.slice(start, end));
  return [...parts];
}
