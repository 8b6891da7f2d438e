import { groupBy } from '../../utils/collections';
import { hasScore, isFullShutout, isGamePlayed, isTeamShutout } from '../game';
import { isOurInfraction } from '../gameEvent';
import { hasAnyCounter, isShutout } from '../statLine';

// An entry is what one game adds to the totals of a team or of one player:
// `{ game, lines, infractions, isPlayed, isShutout, isFullShutout }`.

/** Builds the team's entry for a saved `game`. Empty lines that are not a game played are dropped. */
export function createGameEntry(game, lines, events) {
  const countedLines = lines.filter((line) => isGamePlayed(game, line) || hasAnyCounter(line));
  const infractions = events.filter(isOurInfraction);
  const hasShutout = isTeamShutout(game, countedLines);
  return {
    game,
    lines: countedLines,
    infractions,
    isPlayed: hasScore(game) || countedLines.length > 0 || infractions.length > 0,
    isShutout: hasShutout,
    isFullShutout: hasShutout,
  };
}

function createPlayerEntry(entry, playerId, line, infractions) {
  const { game } = entry;
  const hasShutout = line !== undefined && isShutout(line);
  return {
    game,
    playerId,
    lines: line ? [line] : [],
    infractions,
    isPlayed: line !== undefined && isGamePlayed(game, line),
    isShutout: hasShutout,
    isFullShutout: hasShutout && isFullShutout(game, entry.lines, line),
  };
}

/** Splits a team's entry into one entry per `playerId` (null for the Team line) with a line or an infraction. */
export function splitEntryByPlayer(entry) {
  const infractionsByPlayer = groupBy(entry.infractions, (event) => event.playerId);
  const playerEntries = [];
  for (const line of entry.lines) {
    playerEntries.push(createPlayerEntry(entry, line.playerId, line, infractionsByPlayer.get(line.playerId) ?? []));
    infractionsByPlayer.delete(line.playerId);
  }
  for (const [playerId, infractions] of infractionsByPlayer) {
    playerEntries.push(createPlayerEntry(entry, playerId, undefined, infractions));
  }
  return playerEntries;
}

const pickScore = ({ ourScore, theirScore, overtime, tiebreak, result }) => ({
  ourScore,
  theirScore,
  overtime,
  tiebreak,
  result,
});

/** `primary` wins wherever both entries hold something; `duplicate` supplies only what `primary` lacks. */
function mergeEntries(primary, duplicate) {
  const linesByPlayer = new Map(primary.lines.map((line) => [line.playerId, line]));
  for (const line of duplicate.lines) {
    const primaryLine = linesByPlayer.get(line.playerId);
    if (!primaryLine || !hasAnyCounter(primaryLine)) linesByPlayer.set(line.playerId, line);
  }
  const penalizedPlayerIds = new Set(primary.infractions.map((event) => event.playerId));
  return createGameEntry(
    hasScore(primary.game) ? primary.game : { ...primary.game, ...pickScore(duplicate.game) },
    [...linesByPlayer.values()],
    [...primary.infractions, ...duplicate.infractions.filter((event) => !penalizedPlayerIds.has(event.playerId))],
  );
}

/** Merges the entry of each of `duplicates` that is counted once into the entry of its primary game. */
export function mergeDuplicateEntries(entries, duplicates) {
  const entriesByGameId = new Map(entries.map((entry) => [entry.game.id, entry]));
  for (const { game, primaryGame } of duplicates.filter((duplicate) => duplicate.isCountedOnce)) {
    entriesByGameId.set(
      primaryGame.id,
      mergeEntries(entriesByGameId.get(primaryGame.id), entriesByGameId.get(game.id)),
    );
    entriesByGameId.delete(game.id);
  }
  return [...entriesByGameId.values()];
}
