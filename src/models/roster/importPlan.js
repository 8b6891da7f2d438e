import { groupBy, isEmptyObject } from '../../utils/collections';
import { getShortName } from '../player';
import { joinFullName } from './rosterNames';
import { toLookupKey } from './rosterValues';

const DETAIL_FIELDS = ['jerseyText', 'position', 'hand'];

const getNameKey = (player) => toLookupKey(joinFullName(player));
const getNameAndJerseyKey = (player) => `${getNameKey(player)}#${player.jerseyText}`;
const getSurnameAndJerseyKey = (player) =>
  player.jerseyText && `${toLookupKey(getShortName(player))}#${player.jerseyText}`;

/** Exports repeat a player for each parent. Namesakes with different jerseys are different players. */
function findRepeatedRows(rows) {
  const numberedNames = new Set(rows.filter((row) => row.fields.jerseyText).map((row) => getNameKey(row.fields)));
  const seenKeys = new Set();
  const repeatedRows = new Set();
  for (const row of rows) {
    const key = getNameAndJerseyKey(row.fields);
    const hasNumberedTwin = row.fields.jerseyText === '' && numberedNames.has(getNameKey(row.fields));
    if (seenKeys.has(key) || hasNumberedTwin) repeatedRows.add(row);
    seenKeys.add(key);
  }
  return repeatedRows;
}

/** Returns a Map from row to saved player. The surest matches are made first, and no player is matched twice. */
function matchSavedPlayers(rows, players, team) {
  const rosterIds = new Set(team?.playerIds);
  const roster = players.filter((player) => rosterIds.has(player.id));
  // Another team's "#7" or "Emma" is not this team's, so neither a number nor one name alone matches across teams.
  const numberedPlayers = players.filter(
    (player) => !team || (joinFullName(player) !== '' && player.jerseyText !== ''),
  );
  const fullyNamedPlayers = players.filter((player) => !team || joinFullName(player).includes(' '));
  const passes = [
    [roster, getNameAndJerseyKey],
    [roster, getNameKey],
    [numberedPlayers, getNameAndJerseyKey],
    [fullyNamedPlayers, getNameKey],
    [roster, getSurnameAndJerseyKey],
    [roster.filter((player) => joinFullName(player) === ''), (player) => player.jerseyText],
  ];
  // Siblings hand down jerseys, so "Mike" may be the saved "Michael", but "Owen" is not.
  const hasSameInitial = (left, right) =>
    !left.firstName || !right.firstName || getNameKey(left)[0] === getNameKey(right)[0];

  const playersByRow = new Map();
  const matchedPlayers = new Set();
  for (const [candidates, getKey] of passes) {
    const candidatesByKey = groupBy(candidates, getKey);
    for (const row of rows) {
      const key = playersByRow.has(row) ? '' : getKey(row.fields);
      const isAvailable = (candidate) => !matchedPlayers.has(candidate) && hasSameInitial(candidate, row.fields);
      const player = key && candidatesByKey.get(key)?.find(isAvailable);
      if (!player) continue;
      playersByRow.set(row, player);
      matchedPlayers.add(player);
    }
  }
  return playersByRow;
}

/** Splits what `fields` would change in `player` into `additions` to empty fields and `conflicts` with saved ones. */
function compareFields(player, fields) {
  const additions = {};
  const conflicts = {};
  for (const field of DETAIL_FIELDS) {
    if (!fields[field] || fields[field] === player[field]) continue;
    (player[field] ? conflicts : additions)[field] = fields[field];
  }
  if (!(player.firstName && player.lastName) && getNameKey(fields).length > getNameKey(player).length) {
    Object.assign(additions, { firstName: fields.firstName, lastName: fields.lastName });
  }
  return { additions, conflicts };
}

/**
 * Decides what importing each of `rows` into `team` (or null) does, for the review and the save alike. A row with
 * `isDistinct` is never matched. Saved values are replaced only with `overwritesSaved` or in a row's `correctedFields`.
 * Returns `{ id, row, status, player, changes, conflicts }` per row, where `status` is skipped, repeated, excluded,
 * new, joining, updated or unchanged.
 */
export function planRosterImport({ rows, players, team, overwritesSaved = false }) {
  const rosterIds = new Set(team?.playerIds);
  const matchableRows = rows.filter((row) => row.skipReason === null && !row.isDistinct);
  const repeatedRows = findRepeatedRows(matchableRows);
  const playersByRow = matchSavedPlayers(
    matchableRows.filter((row) => !repeatedRows.has(row)),
    players.filter((player) => !player.deleted),
    team,
  );

  function planRow(row) {
    if (row.skipReason !== null) return { status: 'skipped' };
    if (repeatedRows.has(row)) return { status: 'repeated' };
    if (row.isExcluded) return { status: 'excluded' };
    const player = playersByRow.get(row);
    if (!player) return { status: 'new', changes: row.fields };
    const { additions, conflicts } = compareFields(player, row.fields);
    const replacements = Object.entries(conflicts).filter(
      ([field]) => overwritesSaved || row.correctedFields?.includes(field),
    );
    const changes = { ...additions, ...Object.fromEntries(replacements) };
    if (team && !rosterIds.has(player.id)) return { status: 'joining', player, changes, conflicts };
    return { status: isEmptyObject(changes) ? 'unchanged' : 'updated', player, changes, conflicts };
  }
  return rows.map((row) => ({ id: row.id, row, player: null, changes: {}, conflicts: {}, ...planRow(row) }));
}

export const countPlanEntries = (plan, ...statuses) => plan.filter((entry) => statuses.includes(entry.status)).length;
