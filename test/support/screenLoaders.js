import { searchGames } from '../../src/models/gameList';
import { buildApplyPlan } from '../../src/models/live/applyPlan';
import { buildPlayerLeaders } from '../../src/models/season/leaders';
import { buildStatSheet } from '../../src/models/season/seasonTables';
import { getAwardDetail, listAwards } from '../../src/services/awardService';
import { getGameRevisions } from '../../src/services/backup/backupStatus';
import { getOwnerContacts } from '../../src/services/contactLinkService';
import { getContactDetail, listContacts } from '../../src/services/contactService';
import { getGameFormSource } from '../../src/services/gameFormService';
import { getGameList } from '../../src/services/gameListService';
import { getGameDetail } from '../../src/services/gameService';
import { getApplySource } from '../../src/services/live/liveApplyService';
import { getLiveGame, listGameSessions } from '../../src/services/live/liveQueryService';
import { listPackets } from '../../src/services/packetService';
import { getPlayerProfile, listPlayers } from '../../src/services/playerService';
import { getPlay, listPlays } from '../../src/services/playService';
import { shareGameSummary } from '../../src/services/reports/gameSummary';
import { getStatsOverview } from '../../src/services/statsService';
import { getTeamProfile, listTeams } from '../../src/services/teamService';
import { listRecords } from './testContext';

const loadEach = async (recordsPromise, loadRecord) =>
  Promise.all((await recordsPromise).map(({ id }) => loadRecord(id)));

const listSavedGames = async (context) =>
  (await listRecords(context, 'games')).filter((game) => game.status === 'saved');

async function loadGameList(context, mode) {
  const { games, playersById } = await getGameList(context, mode);
  return searchGames(games, playersById, 'grant');
}

async function loadSession(context, sessionId) {
  await getLiveGame(context, sessionId);
  buildApplyPlan(await getApplySource(context, sessionId));
}

async function loadStats(context) {
  const { stats } = await getStatsOverview(context, null);
  return [buildStatSheet(stats), buildPlayerLeaders(stats)];
}

/** The service calls behind each screen, for every record that the user can reach. */
export const SCREEN_LOADERS = {
  gameLists: (context) => Promise.all(['individual', 'coach'].map((mode) => loadGameList(context, mode))),
  gameDetails: (context) => loadEach(listRecords(context, 'games'), (id) => getGameDetail(context, id)),
  gameForms: (context) => loadEach(listRecords(context, 'games'), (gameId) => getGameFormSource(context, { gameId })),
  gameSummaries: (context) => loadEach(listSavedGames(context), (id) => shareGameSummary(context, id)),
  liveSessions: (context) =>
    loadEach(listRecords(context, 'games'), (gameId) =>
      loadEach(listGameSessions(context, gameId), (id) => loadSession(context, id)),
    ),
  playerList: listPlayers,
  playerDetails: (context) => loadEach(listPlayers(context), (id) => getPlayerProfile(context, id)),
  teamDetails: (context) => loadEach(listTeams(context), (id) => getTeamProfile(context, id)),
  playerContacts: (context) =>
    loadEach(listPlayers(context), (ownerId) => getOwnerContacts(context, { ownerType: 'player', ownerId })),
  contactDetails: (context) => loadEach(listContacts(context), (id) => getContactDetail(context, id)),
  awardDetails: (context) => loadEach(listAwards(context), (id) => getAwardDetail(context, id)),
  plays: (context) => loadEach(listPlays(context), (id) => getPlay(context, id)),
  packets: listPackets,
  stats: loadStats,
  backup: getGameRevisions,
};

export async function loadEveryScreen(context) {
  for (const loadScreen of Object.values(SCREEN_LOADERS)) await loadScreen(context);
}
