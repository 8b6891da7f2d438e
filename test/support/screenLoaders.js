import { buildApplyPlan } from '../../src/models/live/applyPlan';
import { buildPlayerLeaders } from '../../src/models/season/leaders';
import { buildStatSheet } from '../../src/models/season/seasonTables';
import { getBackupStatus } from '../../src/services/backup/backupStatus';
import { getGameDetail, listGames } from '../../src/services/gameService';
import { getApplySource } from '../../src/services/live/liveApplyService';
import { getLiveParticipants, getLiveState, listGameSessions } from '../../src/services/live/liveQueryService';
import { getPlayerProfile, listPlayers } from '../../src/services/playerService';
import { shareGameSummary } from '../../src/services/reports/gameSummary';
import { getStatsOverview } from '../../src/services/statsService';
import { getTeamProfile, listTeams } from '../../src/services/teamService';
import { listRecords } from './testContext';

const loadEach = async (recordsPromise, loadRecord) =>
  Promise.all((await recordsPromise).map(({ id }) => loadRecord(id)));

const listSavedGames = async (context) =>
  (await listRecords(context, 'games')).filter((game) => game.status === 'saved');

async function loadSession(context, sessionId) {
  await getLiveState(context, sessionId);
  await getLiveParticipants(context, sessionId);
  buildApplyPlan(await getApplySource(context, sessionId));
}

async function loadStats(context) {
  const { stats } = await getStatsOverview(context, null);
  return [buildStatSheet(stats), buildPlayerLeaders(stats)];
}

/** The service calls behind each screen, for every record that the user can reach. */
export const SCREEN_LOADERS = {
  gameLists: (context) => Promise.all(['individual', 'coach'].map((mode) => listGames(context, mode))),
  gameDetails: (context) => loadEach(listRecords(context, 'games'), (id) => getGameDetail(context, id)),
  gameSummaries: (context) => loadEach(listSavedGames(context), (id) => shareGameSummary(context, id)),
  liveSessions: (context) =>
    loadEach(listRecords(context, 'games'), (gameId) =>
      loadEach(listGameSessions(context, gameId), (id) => loadSession(context, id)),
    ),
  playerList: listPlayers,
  playerDetails: (context) => loadEach(listPlayers(context), (id) => getPlayerProfile(context, id)),
  teamDetails: (context) => loadEach(listTeams(context), (id) => getTeamProfile(context, id)),
  stats: loadStats,
  backup: (context) => getBackupStatus(context, null),
};

export async function loadEveryScreen(context) {
  for (const loadScreen of Object.values(SCREEN_LOADERS)) await loadScreen(context);
}
