import { getSearchKey, normalizeText, truncateText } from './text';

export const MAX_NAME_LENGTH = 60;

/** Returns a key that is equal for names that differ only in letter case or spacing. */
export function getNameKey(name: string): string {
  return normalizeText(name).toLowerCase();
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
