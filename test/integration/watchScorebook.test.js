import { getGameDetail } from '../../src/services/gameService';
import { getLiveSetup, getLiveState } from '../../src/services/live/liveQueryService';
import {
  createDraft,
  listGameEntries,
  saveLineChanges,
  setGamePlayers,
  startLiveGame,
} from '../../watch/services/scorebookService';
import { getSavedLine, seedGame, seedLiveSession, seedTeam } from '../support/factories';
import { createTestContext, restartContext } from '../support/testContext';

let context;
let team;

beforeEach(async () => {
  context = createTestContext();
  team = await seedTeam(context);
});

async function seedIndividualGame(counters) {
  const game = await seedGame(context, team, { mode: 'individual', lines: [{ playerId: 'grant', ...counters }] });
  return game.id;
}

test('Home lists games in progress, then drafts, then saved games newest first', async () => {
  await seedGame(context, team, { id: 'older', date: '2027-05-01' });
  await seedGame(context, team, { id: 'newer', date: '2027-05-02' });
  await seedGame(context, team, { id: 'draft', date: '2027-03-02', status: 'draft' });
  await seedLiveSession(context, { game: { id: 'live', date: '2027-03-01' } });
  const entries = await listGameEntries(context);
  expect(entries.map(({ game }) => game.id)).toEqual(['live', 'draft', 'newer', 'older']);
});

test('a valid correction leaves the game saved', async () => {
  const gameId = await seedIndividualGame({ goals: 1, shots: 2 });
  await saveLineChanges(context, { gameId, playerId: 'grant', goals: 2 });
  expect(await getGameDetail(context, gameId)).toMatchObject({ game: { status: 'saved' }, lines: [{ goals: 2 }] });
});

test('an invalid correction is kept on disk as a draft', async () => {
  const gameId = await seedIndividualGame({ goals: 2, shots: 2 });
  await saveLineChanges(context, { gameId, playerId: 'grant', goals: 3 });
  const detail = await getGameDetail(restartContext(context), gameId);
  expect(detail).toMatchObject({ game: { status: 'draft' }, lines: [{ goals: 3, shots: 2 }] });
});

test('an individual game’s counters move to its new player', async () => {
  const gameId = await seedIndividualGame({ goals: 1, shots: 2 });
  await setGamePlayers(context, { gameId, playerIds: ['patel'] });
  const { lines } = await getGameDetail(context, gameId);
  expect(lines).toMatchObject([{ id: `${gameId}:patel`, playerId: 'patel', goals: 1, shots: 2 }]);
});

test('an empty individual game takes the role of its new player', async () => {
  const gameId = await seedIndividualGame();
  await setGamePlayers(context, { gameId, playerIds: ['reyes'] });
  expect(await getSavedLine(context, gameId, 'reyes')).toMatchObject({ role: 'goalkeeper' });
});

test('a player added during live scoring is tracked', async () => {
  const { gameId, sessionId } = await seedLiveSession(context, { game: { lines: [{ playerId: 'grant' }] } });
  await setGamePlayers(context, { gameId, playerIds: ['grant', 'patel'] });
  const { session } = await getLiveState(context, sessionId);
  expect(session.trackedPlayerIds).toEqual(['grant', 'patel']);
});

test('starting live scoring saves the draft', async () => {
  const { id: gameId } = await createDraft(context, { mode: 'individual', playerIds: ['grant'] });
  const { defaults } = await getLiveSetup(context, gameId);
  await startLiveGame(context, gameId, defaults);
  const { game } = await getGameDetail(context, gameId);
  expect(game).toMatchObject({ status: 'saved', trackedLocked: true });
});
