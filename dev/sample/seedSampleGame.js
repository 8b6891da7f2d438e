import { DEFAULT_FORMAT } from '../../src/models/gameFormat';
import { buildApplyPlan } from '../../src/models/live/applyPlan';
import { createLiveSession } from '../../src/models/live/liveSession';
import { getDefaultRole } from '../../src/models/player';
import { saveGame } from '../../src/services/gameService';
import { recordAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { endGame, setClock } from '../../src/services/live/liveClockService';
import { startSession } from '../../src/services/live/liveSessionService';
import { addShotLocations } from './addShotLocations';
import { createRandom } from './createRandom';
import { generateActions } from './generateActions';

/** Reduces a team's action to what a scorer who follows only `playerId` would record. */
function restrictToPlayer({ assistPlayerId, ...action }, playerId) {
  if (action.playerId === playerId || action.action === 'theirGoal') return [action];
  if (action.action !== 'goal') return [];
  const { period, clockSec } = action;
  const ourGoal = { action: 'ourGoal', playerId: null, period, clockSec };
  return assistPlayerId === playerId ? [{ ...ourGoal, assistPlayerId }] : [ourGoal];
}

/** Returns `{ setup, actions, finalClock, didNotPlayIds }`: all that a scorer would enter for the game. */
function buildGameLog({ game, fixture, roster, trackedPlayers, discipline }) {
  const generated = generateActions({ random: createRandom(game.id), roster, discipline, fixture });
  const isCoachGame = game.mode === 'coach';
  const trackedPlayerIds = trackedPlayers.map((player) => player.id);
  const actions = isCoachGame
    ? generated.actions
    : generated.actions.flatMap((action) => restrictToPlayer(action, trackedPlayerIds[0]));
  const startGoalkeeperId = isCoachGame ? generated.startGoalkeeperId : null;
  return {
    setup: { ...DEFAULT_FORMAT, discipline, startOur: 0, startTheir: 0, trackedPlayerIds, startGoalkeeperId },
    actions: actions.map((action, index) => ({ ...action, id: `${game.id}-action-${index + 1}` })),
    finalClock: generated.finalClock,
    // Apply ignores this mark on a line that has stats, so it reaches only a goalkeeper who never went in.
    didNotPlayIds: trackedPlayers.filter((player) => player.position === 'goalkeeper').map((player) => player.id),
  };
}

/** Saves the game as the form would, with the lines and events that its log adds up to. */
function saveCompletedGame(context, { game, fixture, trackedPlayers }, { setup, actions, finalClock, didNotPlayIds }) {
  const roles = Object.fromEntries(trackedPlayers.map((player) => [player.id, getDefaultRole(player)]));
  const session = {
    ...createLiveSession({ gameId: game.id, setup, roles }),
    currentPeriod: finalClock.period,
    elapsedSec: finalClock.elapsedSec,
  };
  const plan = buildApplyPlan(
    { game, session, savedLines: [], savedEvents: [], activeActions: actions },
    { didNotPlayIds },
  );
  return saveGame(context, {
    ...game,
    ...plan.liveScore,
    overtime: fixture.overtime,
    lines: plan.lines.map((line) => line.result),
    events: plan.events.map((event, index) => ({ ...event, id: `${game.id}-event-${index + 1}` })),
  });
}

async function scoreGameLive(context, { game, fixture }, { setup, actions, finalClock, didNotPlayIds }) {
  const sessionId = `${game.id}-session`;
  const tracksShotLocations = fixture.entry === 'live';
  const sessionContext = { ...context, device: { ...context.device, createId: () => sessionId } };
  await startSession(sessionContext, game.id, { ...setup, tracksShotLocations });
  const recordedActions = tracksShotLocations
    ? addShotLocations(createRandom(sessionId), setup.discipline, actions)
    : actions;
  for (const action of recordedActions) await recordAction(context, sessionId, action);
  await setClock(context, sessionId, finalClock);
  if (fixture.entry === 'inProgress') return;
  await endGame(context, sessionId);
  await applySession(context, sessionId, { didNotPlayIds });
}

/** `request` is `{ game, fixture, roster, trackedPlayers, discipline }`, where `game` holds the id and header fields. */
export async function seedSampleGame(context, request) {
  const { game, fixture, trackedPlayers } = request;
  if (fixture.entry === 'form') {
    await saveCompletedGame(context, request, buildGameLog(request));
    return;
  }
  await saveGame(context, { ...game, lines: trackedPlayers.map((player) => ({ playerId: player.id })) });
  if (fixture.entry !== 'upcoming') await scoreGameLive(context, request, buildGameLog(request));
}
