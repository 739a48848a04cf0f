export const MAX_NAME_LENGTH = 60;

/** Returns `text` in NFC, trimmed, with whitespace and control characters collapsed to a space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns a key that is equal for names that differ only in letter case or spacing. */
export function getNameKey(name: string): string {
  return normalizeText(name).toLowerCase();
}

/** Returns `text` without letter case, accents or typographic quotes, for substring search. */
export function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Sorts by name without regard to case or accents. `localeCompare` is slow in Hermes on Android. */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: getSearchKey(item.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Counts code points, so that a surrogate pair is one character. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Returns the message for an invalid `name`, or null when it is valid. */
export function validateName(name: string): string | null {
  const characterCount = countCharacters(normalizeText(name));
  if (characterCount === 0) return 'The name is empty.';
  if (characterCount > MAX_NAME_LENGTH) return `The name is over ${MAX_NAME_LENGTH} characters.`;
  return null;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

function getLastInitial(name: string): string {
  return truncateText(name.split(' ').slice(1).at(-1) ?? '', 1);
}

export function getInitials(name: string): string {
  return (truncateText(name, 1) + getLastInitial(name)).toUpperCase();
}

/** Returns "Maya O." for "Maya Okafor". */
export function abbreviateName(name: string): string {
  const lastInitial = getLastInitial(name);
  return /\p{L}/u.test(lastInitial) ? `${getFirstName(name)} ${lastInitial}.` : name;
}

/** Returns `getShortName(name)`, or the whole `name` when another of `allNames` shortens equally. */
export function abbreviateUniquely(
  name: string,
  allNames: string[],
  getShortName: (name: string) => string,
): string {
  const shortKey = getNameKey(getShortName(name));
  const matchCount = allNames.filter(
    (other) => getNameKey(getShortName(other)) === shortKey,
  ).length;
  return matchCount > 1 ? name : getShortName(name);
}

/** Returns "1 lap" or "4 laps". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
