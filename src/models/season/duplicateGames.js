import { groupBy } from '../../utils/collections';
import { normalizeText } from '../../utils/text';
import { hasScore } from '../game';

const isIndividual = (game) => game.mode === 'individual';

const hasSameScore = (left, right) =>
  hasScore(left) && left.ourScore === right.ourScore && left.theirScore === right.theirScore;

/** `matchGames` are the games already attributed to one match, its primary game first. */
function canJoinMatch(game, matchGames) {
  const [primaryGame] = matchGames;
  const [playerId] = game.playerIds;
  const isSameTeam =
    game.teamId === primaryGame.teamId || (game.teamId === null && primaryGame.playerIds.includes(playerId));
  // A player's second individual game against one opponent on one date is a doubleheader.
  return isSameTeam && !matchGames.some((other) => isIndividual(other) && other.playerIds[0] === playerId);
}

/** Adds `game` to the first of `matches` that it can join and that passes `isCandidate`, or else starts a new one. */
function addToMatches(matches, game, isCandidate) {
  const match = matches.find((matchGames) => isCandidate(game, matchGames[0]) && canJoinMatch(game, matchGames));
  if (match) match.push(game);
  else matches.push([game]);
}

/** Splits `games`, which share a date and an opponent, into matches. Each coach game is a match of its own. */
function groupByMatch(games) {
  // Equal scores are paired first, so that the games of a doubleheader cannot be swapped.
  const scoreMatches = games.filter((game) => !isIndividual(game)).map((game) => [game]);
  for (const game of games.filter(isIndividual)) addToMatches(scoreMatches, game, hasSameScore);

  const isUnpaired = (matchGames) => matchGames.length === 1 && isIndividual(matchGames[0]);
  const matches = scoreMatches.filter((matchGames) => !isUnpaired(matchGames));
  for (const [game] of scoreMatches.filter(isUnpaired)) addToMatches(matches, game, () => true);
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
