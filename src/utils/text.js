const NON_ASCII = /[^ -~]/;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ß: 'ss' };
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Lower-cases `text` and strips accents and typographic apostrophes, for searching and matching. */
export function normalizeText(text) {
  const lowerCased = text.toLowerCase().trim();
  if (!NON_ASCII.test(lowerCased)) return lowerCased;
  return lowerCased
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNDECOMPOSED_LETTER, (letter) => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'");
}

/** Keeps the items whose `getSearchText(item)` contains every word of `query`. */
export function filterBySearch(items, query, getSearchText) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const searchText = normalizeText(getSearchText(item));
    return words.every((word) => searchText.includes(word));
  });
}

export function compareText(left, right) {
  const [leftKey, rightKey] = [normalizeText(left), normalizeText(right)];
  if (leftKey === rightKey) return 0;
  return leftKey < rightKey ? -1 : 1;
}

export const formatCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('').trimEnd()}…` : text;
}

export function getInitials(name) {
  const words = name
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => [...word]);
  const letters = words.length > 1 ? [words[0][0], words.at(-1)[0]] : (words[0] ?? []).slice(0, 2);
  return letters.join('').toUpperCase();
}
