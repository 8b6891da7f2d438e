const SURNAME_PARTICLE =
  /^(van|von|vander|de|del|della|der|den|di|da|dos|du|la|le|ter|ten|st\.?|saint|mc|mac|el|al|bin)$/i;
const SURNAME_PREFIX = /^(o['’]|mc)\p{L}/iu;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const NAME_TEXT = /^["“'’‘]?\p{L}[\p{L}\p{M}'’‘`"“”.,() -]*$/u;
const MAX_NAME_WORD_COUNT = 6;

export const splitWords = (text) => text.split(' ').filter(Boolean);

export const isNameSuffix = (word) => NAME_SUFFIX.test(word);

export const isPlausibleName = (text) => NAME_TEXT.test(text) && splitWords(text).length <= MAX_NAME_WORD_COUNT;

/** Whether `text` starts as only a surname does: "van der Berg", "O'Neil", "McCoy". */
export function hasSurnamePrefix(text) {
  const words = splitWords(text);
  return SURNAME_PREFIX.test(text) || (words.length > 1 && SURNAME_PARTICLE.test(words[0]));
}

function splitNameWords(words) {
  const particleIndex = words.findIndex((word, index) => index > 0 && SURNAME_PARTICLE.test(word));
  const surnameIndex = particleIndex === -1 ? words.length - 1 : particleIndex;
  return [words.slice(0, surnameIndex), words.slice(surnameIndex)];
}

/** Splits "Eli van der Berg Jr." or "van der Berg, Eli" into `{ firstName, lastName }`. One word is a last name. */
export function splitFullName(text) {
  const parts = text.split(',').map(splitWords);
  // "JR" is also a first name, so a suffix needs two other words beside it.
  const suffix = parts.flat().length > 2 ? parts.flat().slice(1).find(isNameSuffix) : undefined;
  const [firstPart = [], ...otherParts] = parts
    .map((words) => words.filter((word) => word !== suffix))
    .filter((words) => words.length > 0);
  const [givenWords, surnameWords] = otherParts.length > 0 ? [otherParts.flat(), firstPart] : splitNameWords(firstPart);
  return { firstName: givenWords.join(' '), lastName: [...surnameWords, suffix].filter(Boolean).join(' ') };
}

export const joinFullName = ({ firstName, lastName }) => `${firstName} ${lastName}`.trim();

export const swapNames = (fields) => ({ ...fields, firstName: fields.lastName, lastName: fields.firstName });
