import { groupBy } from '../../utils/collections';
import { normalizeText } from '../../utils/text';
import { hasScore } from '../game';

const hasSameScore = (left, right) =>
  hasScore(left) && left.ourScore === right.ourScore && left.theirScore === right.theirScore;

/** `matchGames` are the games already attributed to one match, its primary game first. */
function canJoinMatch(game, matchGames) {
  const [primaryGame] = matchGames;
  const [playerId] = game.playerIds;
  const isSameTeam =
    game.teamId === primaryGame.teamId || (game.teamId === null && primaryGame.playerIds.includes(playerId));
  // A player's second individual game against one opponent on one date is a doubleheader.
  return isSameTeam && !matchGames.some((other) => other.mode === 'individual' && other.playerIds[0] === playerId);
}

/** Splits `games`, which share a date and an opponent, into matches. Each coach game is a match of its own. */
function groupByMatch(games) {
  const matches = games.filter((game) => game.mode === 'coach').map((game) => [game]);
  const findMatch = (game, isCandidate) =>
    matches.find((matchGames) => isCandidate(matchGames[0]) && canJoinMatch(game, matchGames));

  // Equal scores are paired first, so that a doubleheader's games cannot be swapped.
  const unpairedGames = [];
  for (const game of games.filter(({ mode }) => mode === 'individual')) {
    (findMatch(game, (primaryGame) => hasSameScore(game, primaryGame)) ?? unpairedGames).push(game);
  }
  for (const game of unpairedGames) {
    const match = findMatch(
      game,
      (primaryGame) =>
        primaryGame.mode === 'coach' || hasSameScore(game, primaryGame) || !hasScore(game) || !hasScore(primaryGame),
    );
    if (match) match.push(game);
    else matches.push([game]);
  }
  return matches;
}

function describeDuplicate(game, primaryGame) {
  // Teammates' individual games share no line, so when their scores agree, merging them discards nothing.
  const isCertain = primaryGame.mode === 'individual' && hasSameScore(game, primaryGame);
  return {
    game,
    primaryGame,
    isCountedOnce: game.excludedFromStats ?? isCertain,
    needsReview: game.excludedFromStats === undefined && !isCertain,
  };
}

/** Lists `{ game, primaryGame, isCountedOnce, needsReview }` for each individual game that repeats another's match. */
export function findDuplicateGames(games) {
  const groups = groupBy(games, (game) => `${game.date} ${normalizeText(game.opponent)}`);
  return [...groups.values()]
    .filter((group) => group.length > 1)
    .flatMap(groupByMatch)
    .flatMap(([primaryGame, ...others]) => others.map((game) => describeDuplicate(game, primaryGame)));
}
