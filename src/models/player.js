import { compareText, joinParts } from '../utils/text';

export const POSITION_LABELS = {
  attack: 'Attack',
  midfield: 'Midfield',
  defense: 'Defense',
  faceoff: 'Faceoff',
  goalkeeper: 'Goalkeeper',
  lsm: 'LSM',
};

export const HAND_LABELS = { left: 'Left', right: 'Right', both: 'Both' };

export const PLAYER_DEFAULTS = {
  firstName: '',
  lastName: '',
  jerseyText: '',
  position: null,
  hand: null,
  photoUri: null,
  notes: '',
};

/** Substitutes for a referenced player whose record is missing, so that history still opens. */
export const createUnknownPlayer = (id) => ({
  ...PLAYER_DEFAULTS,
  id,
  lastName: 'Unknown player',
  jersey: null,
  deleted: true,
});

export const createPlayer = (id, createdAt) => ({ ...PLAYER_DEFAULTS, id, createdAt, deleted: false });

/** `jerseyText` keeps 0, 00 and 02 distinct; the `jersey` number derived from it orders a roster. */
export const mergePlayerInput = (player, input) => ({
  ...player,
  ...input,
  jersey: input.jerseyText === '' ? null : Number(input.jerseyText),
});

export const getDefaultRole = (player) => (player.position === 'goalkeeper' ? 'goalkeeper' : 'field');

export const formatJersey = (player) => (player.jerseyText ? `#${player.jerseyText}` : '');

/** "Maya Grant", or "#22" for a player with no name. */
export const formatFullName = (player) => `${player.firstName} ${player.lastName}`.trim() || formatJersey(player);

/** "#22 Maya Grant", without whichever part is missing. */
export const formatJerseyAndName = (player) =>
  [formatJersey(player), player.firstName, player.lastName].filter(Boolean).join(' ');

export const getShortName = (player) => player.lastName || player.firstName;

/** The short name, or the first name of a player with no jersey whose short name is also that of one of `teammates`. */
export function getDistinctName(player, teammates) {
  const hasSameName = (other) => other.id !== player.id && getShortName(other) === getShortName(player);
  return !player.jerseyText && player.firstName && teammates.some(hasSameName)
    ? player.firstName
    : getShortName(player);
}

/** "#22 Grant", or the full name for a player with no jersey. Null is the Team line. */
export function formatPlayerLabel(player) {
  if (!player) return 'Team';
  return player.jerseyText ? `${formatJersey(player)} ${getShortName(player)}`.trim() : formatFullName(player);
}

export const formatJerseyAndPosition = (player) => joinParts(formatJersey(player), POSITION_LABELS[player.position]);

export const getPlayerSearchText = (player) => `${formatFullName(player)} ${formatJerseyAndPosition(player)}`;

export const comparePlayersByName = (left, right) =>
  compareText(getShortName(left), getShortName(right)) || compareText(left.firstName, right.firstName);

/** Orders by number (00 before 0), with players who have none last. */
export const comparePlayersByJersey = (left, right) =>
  (left.jersey ?? Number.MAX_SAFE_INTEGER) - (right.jersey ?? Number.MAX_SAFE_INTEGER) ||
  right.jerseyText.length - left.jerseyText.length ||
  comparePlayersByName(left, right);
