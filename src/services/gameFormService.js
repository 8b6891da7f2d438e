import { listLockedPlayerIds } from '../models/game';
import { createFormLine, createFormValues, selectPlayer, selectTeam } from '../models/gameForm/formValues';
import { toLocalDate } from '../models/localDate';
import { groupBy, keyById } from '../utils/collections';
import { getGameDetail, listGames } from './gameService';
import { listGameSessions } from './live/liveQueryService';
import { listPlayers } from './playerService';
import { listTeams } from './teamService';

// Shorter than an off-season, so that last season's team is never preselected among several.
const RECENT_GAME_AGE_MS = 45 * 24 * 60 * 60 * 1000;

/** Lists the recently created saved games of `mode`, the last one first. */
async function listRecentGames(context, mode) {
  const nowMs = context.device.getTime();
  return (await listGames(context, mode))
    .filter((game) => game.status === 'saved' && nowMs - game.createdAt < RECENT_GAME_AGE_MS)
    .sort((left, right) => right.createdAt - left.createdAt);
}

/**
 * Resolves to `{ players, teams }`, the form's choices. Each team has its `roster`, and the `recentPlayerIds` whose
 * last recent individual game was for that team.
 */
export async function getGameFormOptions(context) {
  const players = await listPlayers(context);
  const playersById = keyById(players);
  const gamesByPlayerId = groupBy(await listRecentGames(context, 'individual'), (game) => game.playerIds[0]);
  const lastGames = [...gamesByPlayerId.values()].map(([lastGame]) => lastGame);
  const teams = (await listTeams(context)).map((team) => ({
    ...team,
    roster: team.playerIds.map((id) => playersById[id]).filter(Boolean),
    recentPlayerIds: lastGames.filter((game) => game.teamId === team.id).flatMap((game) => game.playerIds),
  }));
  return { players, teams };
}

const findPreselected = (records, id) =>
  records.length === 1 ? records[0] : (records.find((record) => record.id === id) ?? null);

async function createNewValues(context, { players, teams }, { mode, teamId, playerId }) {
  const [recentGame] = await listRecentGames(context, mode);
  const date = toLocalDate(context.device.getTime());
  const values = createFormValues({ game: { mode, teamId: teamId ?? null, date } });
  if (mode === 'coach')
    return selectTeam(values, findPreselected(teams, teamId ?? recentGame?.teamId)?.id ?? null, teams);
  const player = findPreselected(players, playerId ?? recentGame?.playerIds[0]);
  return player ? selectPlayer(values, player, teams) : values;
}

function createValuesFromTemplate({ game, team, lines, playersById }, date) {
  return createFormValues({
    game: { mode: game.mode, teamId: team && !team.deleted ? team.id : null, format: game.format, date },
    lines: lines.filter((line) => !playersById[line.playerId]?.deleted).map(createFormLine),
  });
}

/**
 * Resolves to `{ values, options, team, playersById, lockedPlayerIds }`, or to null for a missing game.
 * `params` hold the `gameId` to edit, a `templateGameId` whose team, players and format are copied, or the `mode` of
 * a new game with an optional `teamId` and `playerId`. `team` and `playersById` are those that the stored game
 * references, which may have been deleted.
 */
export async function getGameFormSource(context, params) {
  const options = await getGameFormOptions(context);
  const defaults = { options, team: null, playersById: {}, lockedPlayerIds: [] };
  const { gameId, templateGameId } = params;
  if (!gameId && !templateGameId) return { ...defaults, values: await createNewValues(context, options, params) };

  const detail = await getGameDetail(context, gameId ?? templateGameId);
  if (!detail) return null;
  if (!gameId) return { ...defaults, values: createValuesFromTemplate(detail, toLocalDate(context.device.getTime())) };

  return {
    values: createFormValues(detail),
    options,
    team: detail.team,
    playersById: detail.playersById,
    lockedPlayerIds: listLockedPlayerIds(await listGameSessions(context, gameId)),
  };
}
