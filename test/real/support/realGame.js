import { saveGame } from '../../../src/services/gameService';
import { savePlayer } from '../../../src/services/playerService';
import { saveTeam } from '../../../src/services/teamService';

const OUR_ACTIONS_BY_PLAY_TYPE = {
  ground_ball: 'groundBall',
  draw_control: 'drawControl',
  turnover: 'turnover',
  caused_turnover: 'causedTurnover',
  faceoff_won: 'faceoffWon',
  faceoff_lost: 'faceoffLost',
  clear: 'clear',
  clear_failed: 'clearFailed',
  goalie_in: 'inGoal',
};
const EITHER_SIDE_PLAY_TYPES = ['penalty', 'card', 'timeout'];
const IGNORED_PLAY_TYPES = ['foul', 'clock_violation'];
const IGNORED_STATS = ['fouls'];

/** Converts a play to the values of recordAction, or to null for a play that the app does not record. */
export function convertPlayToAction(play) {
  const { type, side, durationSec, detail, freePosition } = play;
  const playerId = play.player ?? null;
  if (IGNORED_PLAY_TYPES.includes(type)) return null;
  if (EITHER_SIDE_PLAY_TYPES.includes(type))
    return { action: type, playerId, side, durationSec: durationSec ?? undefined, detail: detail ?? undefined };
  if (side === 'them') return type === 'goal' ? { action: 'theirGoal' } : null;
  if (type === 'save') return { action: 'save' };
  if (type === 'goal')
    return { action: playerId ? 'goal' : 'ourGoal', playerId, assistPlayerId: play.assist, freePosition };
  if (type === 'shot') return { action: play.result === 'saved' ? 'shotSaved' : 'shotMissed', playerId, freePosition };
  if (!OUR_ACTIONS_BY_PLAY_TYPE[type]) throw new Error(`Unknown play type=${type}`);
  return { action: OUR_ACTIONS_BY_PLAY_TYPE[type], playerId };
}

export const getRealFormat = (realGame) => ({
  periods: realGame.periods,
  periodLengthMin: realGame.periodLengthMin,
  overtimeLengthsMin: [realGame.overtimeLengthMin ?? 4],
});

/** The keys of our goalkeepers, in order of appearance. */
export function listGoalkeeperKeys(realGame) {
  const plays = realGame.plays.filter(
    (play) => play.side === 'us' && play.player && ['goalie_in', 'save'].includes(play.type),
  );
  return [...new Set(plays.map((play) => play.player))];
}

/** Saves the roster, the team and an unscored game. Each player's id and last name is their key. */
export async function seedRealGame(context, realGame) {
  const goalkeeperKeys = listGoalkeeperKeys(realGame);
  for (const { key, jersey } of realGame.roster) {
    const position = goalkeeperKeys.includes(key) ? 'goalkeeper' : null;
    await savePlayer(context, { id: key, lastName: key, jerseyText: jersey ?? '', position });
  }
  const playerIds = realGame.roster.map(({ key }) => key);
  const team = await saveTeam(context, {
    name: realGame.team,
    discipline: realGame.code === 'women' ? 'girls' : 'boys',
    playerIds,
  });
  return saveGame(context, {
    mode: 'coach',
    teamId: team.id,
    opponent: realGame.opponent,
    date: realGame.date,
    lines: playerIds.map((playerId) => ({ playerId })),
  });
}

/** Returns the published values in `officialLine` of the stats on which the plays and the box score agree. */
export function pickExpectedStats(realGame, officialLine) {
  const isComparable = ([stat, value]) =>
    value !== null && realGame.agrees.includes(stat) && !IGNORED_STATS.includes(stat);
  return Object.fromEntries(Object.entries(officialLine).filter(isComparable));
}
