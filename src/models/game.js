import { DEFAULT_FORMAT, FORMAT_PRESETS } from './gameFormat';
import { getYear } from './localDate';
import { comparePlayersByJersey } from './player';
import { getSecondsInGoal, hasAnyCounter, hasGoalkeeperCounters, isShutout } from './statLine';

export const RESULT_LABELS = { win: 'Win', loss: 'Loss', tie: 'Tie' };
export const NO_SCORE_LABEL = 'No score yet';
export const PLAYER_REQUIRED_MESSAGE = 'Choose a player.';
export const LOCKED_MESSAGE = 'This game has live history, so its tracked players and their roles cannot be changed.';

/** `format` is null until live setup or the editor sets it. */
export const GAME_DEFAULTS = {
  mode: 'individual',
  teamId: null,
  opponent: '',
  venue: '',
  season: '',
  ourScore: 0,
  theirScore: 0,
  overtime: false,
  tiebreak: false,
  format: null,
  notes: '',
  status: 'saved',
};

export const getGameFormat = (game) => game.format ?? DEFAULT_FORMAT;

export const getOpponentLabel = (game) => game.opponent || 'Opponent';

export const getDefaultSeason = (team, date) => team?.season || getYear(date);

export const formatScore = ({ ourScore, theirScore }) => `${ourScore}–${theirScore}`;

export const hasScore = (game) => game.ourScore > 0 || game.theirScore > 0;

export function getResult({ ourScore, theirScore }) {
  if (ourScore === theirScore) return 'tie';
  return ourScore > theirScore ? 'win' : 'loss';
}

/** The stored fields that follow from other data. `playerIds` lets a game list render without stat lines. */
export function deriveGameFields(game, lines, sessions) {
  return {
    result: getResult(game),
    playerIds: lines.map((line) => line.playerId).filter(Boolean),
    trackedLocked: sessions.length > 0,
  };
}

export const listLockedPlayerIds = (sessions) => [...new Set(sessions.flatMap((session) => session.trackedPlayerIds))];

/** Whether `line` counts as a game played. */
export const isGamePlayed = (game, line) =>
  game.status === 'saved' && !line.didNotPlay && (hasScore(game) || hasAnyCounter(line));

const getRegulationSec = (format) => format.periods * format.periodLengthMin * 60;

function coversRegulation(game, line) {
  const secondsInGoal = getSecondsInGoal(line);
  if (secondsInGoal >= getRegulationSec(getGameFormat(game))) return true;
  return !game.format && FORMAT_PRESETS.some((preset) => getRegulationSec(preset) === secondsInGoal);
}

/** Whether `line`, one of the game's `lines`, is a shutout by the only goalkeeper of the whole game. */
export const isFullShutout = (game, lines, line) =>
  isShutout(line) &&
  game.theirScore === 0 &&
  coversRegulation(game, line) &&
  lines.filter(hasGoalkeeperCounters).length === 1;

export const hasPartialShutout = (game, lines) =>
  lines.some((line) => isShutout(line) && !isFullShutout(game, lines, line));

/** A game with this `score` is at most one shutout for the team, however many goalkeepers shared it. */
export const isTeamShutout = (score, lines) =>
  hasScore(score) && score.theirScore === 0 && lines.some(isShutout) && lines.every((line) => line.goalsAllowed === 0);

/** Totals the saved games that have a score. */
export function computeWinLossRecord(games) {
  const record = { gameCount: 0, win: 0, loss: 0, tie: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const game of games) {
    if (game.status !== 'saved' || !hasScore(game)) continue;
    record.gameCount += 1;
    record[getResult(game)] += 1;
    record.goalsFor += game.ourScore;
    record.goalsAgainst += game.theirScore;
  }
  return record;
}

export const formatWinLossRecord = ({ win, loss, tie }) => `${win}–${loss}–${tie}`;

export function compareGamesNewestFirst(left, right) {
  if (left.date === right.date) return right.createdAt - left.createdAt;
  return left.date < right.date ? 1 : -1;
}

/** Returns a game's `lines` in jersey order, with the Team line last. */
export function sortLinesByJersey(lines, playersById) {
  const playerLines = lines
    .filter((line) => line.playerId)
    .sort((left, right) => comparePlayersByJersey(playersById[left.playerId], playersById[right.playerId]));
  return [...playerLines, ...lines.filter((line) => !line.playerId)];
}
