// These letters have no accent to take off, yet people type them without the stroke.
const PLAIN_LETTERS = { ł: 'l', đ: 'd', ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };

/** Text as search compares it: without letter case or accents. */
export const searchKey = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[łđøßæœıς]/g, (letter) => PLAIN_LETTERS[letter])
    .trim();

export const searchWords = (text) => searchKey(text ?? '').match(/\S+/g) ?? [];

/** People type "tk101" for TK-101. */
export const bareTag = (tag) => searchKey(tag).replace(/[\s./_-]/g, '');

/** Two names with the same key are one name: letter case and spacing don't matter, accents do. */
export const nameKey = (name) => name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

export function uniqueNames(names) {
  const firstSpellings = new Map();
  for (const name of names) if (!firstSpellings.has(nameKey(name))) firstSpellings.set(nameKey(name), name);
  return [...firstSpellings.values()];
}

export const inWords = (items, conjunction = 'and') =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);
