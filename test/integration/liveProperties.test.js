import fc from 'fast-check';
import { createLiveDriver } from '../support/liveDriver';

const FIELD_PLAYER_IDS = ['grant', 'patel'];
const ASSISTER_ID = 'silva';
const playerIdArbitrary = fc.constantFrom(...FIELD_PLAYER_IDS);

const tapArbitrary = fc.oneof(
  fc.record({
    action: fc.constant('goal'),
    playerId: playerIdArbitrary,
    freePosition: fc.boolean(),
    assistPlayerId: fc.constantFrom(null, ASSISTER_ID),
  }),
  fc.record({
    action: fc.constantFrom('shotMissed', 'shotSaved'),
    playerId: playerIdArbitrary,
    freePosition: fc.boolean(),
  }),
  fc.record({ action: fc.constant('groundBall'), playerId: playerIdArbitrary }),
  fc.record({ action: fc.constantFrom('save', 'theirGoal', 'ourGoal'), playerId: fc.constant(null) }),
  fc.record({ action: fc.constant('inGoal'), playerId: fc.constantFrom('reyes', 'shaw', null) }),
);

const commandArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('tap'), tap: tapArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('undo', 'redo', 'restart') }) },
  fc.record({ type: fc.constantFrom('delete', 'edit'), index: fc.nat(), playerId: playerIdArbitrary }),
);

/** Runs `command` on the live services and on `model`, which is two plain stacks. */
async function runCommand(live, model, command) {
  const target = model.done[command.index % model.done.length];
  if (command.type === 'tap') {
    const { id } = await live.recordAction(command.tap.action, command.tap.playerId, command.tap);
    model.done.push({ ...command.tap, id });
    model.undone = [];
  } else if (command.type === 'undo') {
    await live.undoAction();
    model.undone.push(...model.done.splice(-1));
  } else if (command.type === 'redo') {
    await live.redoAction();
    model.done.push(...model.undone.splice(-1));
  } else if (command.type === 'restart') {
    live.restartApp();
  } else if (command.type === 'delete' && target) {
    await live.deleteAction(target.id);
    model.done = model.done.filter((tap) => tap !== target);
    model.undone = [];
  } else if (command.type === 'edit' && FIELD_PLAYER_IDS.includes(target?.playerId)) {
    await live.editAction({ id: target.id, playerId: command.playerId });
    target.playerId = command.playerId;
  }
}

const countTaps = (taps, ...actionKeys) => taps.filter((tap) => actionKeys.includes(tap.action)).length;

function computeExpectedLine(taps, playerId) {
  const ownTaps = taps.filter((tap) => tap.playerId === playerId);
  const freePositionTaps = ownTaps.filter((tap) => tap.freePosition);
  const tapsWhileInGoal = taps.filter((_, index) => {
    const lastChange = taps.slice(0, index).findLast((tap) => tap.action === 'inGoal') ?? { playerId: 'reyes' };
    return lastChange.playerId === playerId;
  });
  return {
    goals: countTaps(ownTaps, 'goal'),
    shots: countTaps(ownTaps, 'goal', 'shotMissed', 'shotSaved'),
    shotsSaved: countTaps(ownTaps, 'shotSaved'),
    freePositionShots: freePositionTaps.length,
    freePositionGoals: countTaps(freePositionTaps, 'goal'),
    groundBalls: countTaps(ownTaps, 'groundBall'),
    assists: taps.filter((tap) => tap.assistPlayerId === playerId).length,
    saves: countTaps(tapsWhileInGoal, 'save'),
    goalsAllowed: countTaps(tapsWhileInGoal, 'theirGoal'),
    shotsFaced: countTaps(tapsWhileInGoal, 'save', 'theirGoal'),
  };
}

// Apply validates every line, so the property also fails if any sequence breaks a shot or save rule.
test('any sequence of taps, undo, redo, delete, edit and restart applies as a two-stack model predicts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 60, size: 'max' }), async (commands) => {
      const live = await createLiveDriver({ setup: { startOur: 3, startTheir: 2 } });
      const model = { done: [], undone: [] };
      for (const command of commands) await runCommand(live, model, command);
      await live.applySession();

      const { game, lines } = await live.getGameDetail();
      expect(game.ourScore).toBe(3 + countTaps(model.done, 'goal', 'ourGoal'));
      expect(game.theirScore).toBe(2 + countTaps(model.done, 'theirGoal'));
      for (const line of lines) expect(line).toMatchObject(computeExpectedLine(model.done, line.playerId));
    }),
  );
});
