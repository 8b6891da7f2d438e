import { DEFAULT_FORMAT } from '../../src/models/gameFormat';

const PERIOD_LENGTH_SEC = DEFAULT_FORMAT.periodLengthMin * 60;
const REGULATION_SEC = DEFAULT_FORMAT.periods * PERIOD_LENGTH_SEC;
const RELIEF_GOAL_MARGIN = 7;

/** For each kind of play, how likely each position is to make it. */
const POSITION_WEIGHTS = {
  shot: { attack: 10, midfield: 7, faceoff: 1, lsm: 0.5 },
  assist: { attack: 10, midfield: 5, faceoff: 0.5, lsm: 0.5 },
  groundBall: { attack: 3, midfield: 4, faceoff: 2, lsm: 8, defense: 6, goalkeeper: 3 },
  causedTurnover: { attack: 1, midfield: 2, lsm: 8, defense: 9 },
  turnover: { attack: 6, midfield: 5, faceoff: 2, lsm: 2, defense: 2, goalkeeper: 1 },
  clear: { midfield: 5, lsm: 5, defense: 4, goalkeeper: 4 },
  infraction: { attack: 1, midfield: 3, lsm: 5, defense: 5 },
  faceoff: { faceoff: 1 },
  draw: { attack: 1, midfield: 8, defense: 1 },
};

const INFRACTIONS = {
  boys: [
    { action: 'penalty', durationSec: 30, detail: 'Pushing' },
    { action: 'penalty', durationSec: 30, detail: 'Holding' },
    { action: 'penalty', durationSec: 60, detail: 'Slashing' },
  ],
  girls: [
    { action: 'card', durationSec: 60, detail: 'Green card' },
    { action: 'card', durationSec: 120, detail: 'Yellow card' },
  ],
};

function pickPlayerId({ random, players }, playKind, excludedId) {
  const candidates = players.filter((player) => player.id !== excludedId);
  const getWeight = (player) => (POSITION_WEIGHTS[playKind][player.position] ?? 0) * player.usage;
  return random.pickWeightedItem(candidates, getWeight).id;
}

// Each play builder takes `{ random, discipline, players }` and returns the play's actions, without their time.

function buildShot(lineup, action) {
  const isFreePosition = lineup.discipline === 'girls' && lineup.random.getBoolean(0.22);
  return [{ action, playerId: pickPlayerId(lineup, 'shot'), ...(isFreePosition && { freePosition: true }) }];
}

function buildOurGoal(lineup) {
  const [goal] = buildShot(lineup, 'goal');
  const isAssisted = !goal.freePosition && lineup.random.getBoolean(0.6);
  return [{ ...goal, assistPlayerId: isAssisted ? pickPlayerId(lineup, 'assist', goal.playerId) : null }];
}

const buildTheirGoal = () => [{ action: 'theirGoal' }];

function buildRestart(lineup) {
  const isWon = lineup.random.getBoolean(0.57);
  if (lineup.discipline === 'girls') {
    return [{ action: isWon ? 'drawControl' : 'drawLost', playerId: pickPlayerId(lineup, 'draw') }];
  }
  const playerId = pickPlayerId(lineup, 'faceoff');
  const faceoff = { action: isWon ? 'faceoffWon' : 'faceoffLost', playerId };
  return isWon && lineup.random.getBoolean(0.55) ? [faceoff, { action: 'groundBall', playerId }] : [faceoff];
}

function buildInfraction(lineup) {
  const side = lineup.random.pickItem(['us', 'them']);
  const playerId = side === 'us' ? pickPlayerId(lineup, 'infraction') : null;
  return [{ ...lineup.random.pickItem(INFRACTIONS[lineup.discipline]), side, playerId }];
}

const createCounterBuilder =
  (action, playKind = action) =>
  (lineup) => [{ action, playerId: pickPlayerId(lineup, playKind) }];

/** The plays that do not change the score: the minimum and maximum count in a whole game, and the builder. */
const NON_SCORING_PLAYS = [
  [8, 13, (lineup) => buildShot(lineup, 'shotMissed')],
  [7, 12, (lineup) => buildShot(lineup, 'shotSaved')],
  [7, 14, () => [{ action: 'save' }]],
  [14, 22, createCounterBuilder('groundBall')],
  [5, 10, createCounterBuilder('causedTurnover')],
  [9, 15, createCounterBuilder('turnover')],
  [12, 17, createCounterBuilder('clear')],
  [1, 4, createCounterBuilder('clearFailed', 'clear')],
  [2, 5, buildInfraction],
  [1, 2, () => [{ action: 'timeout', side: 'us' }]],
  [1, 2, () => [{ action: 'timeout', side: 'them' }]],
];

function scheduleRegulationGoals(random, { ourScore, theirScore, overtime }, durationSec) {
  const tiedScore = Math.min(ourScore, theirScore);
  const builders = random.shuffleItems([
    ...Array(overtime ? tiedScore : ourScore).fill(buildOurGoal),
    ...Array(overtime ? tiedScore : theirScore).fill(buildTheirGoal),
  ]);
  return builders.flatMap((buildGoal, index) => {
    const timeSec = Math.floor(((index + 0.1 + 0.8 * random.getFraction()) * durationSec) / builders.length);
    return [buildGoal, buildRestart].map((buildPlay) => ({ timeSec, buildPlay }));
  });
}

/** Lists `{ timeSec, buildPlay }` in order of play, with `timeSec` counted from the start of the game. */
function schedulePlays(random, fixture, durationSec) {
  const plays = [];
  for (let timeSec = 0; timeSec < durationSec; timeSec += PERIOD_LENGTH_SEC) {
    plays.push({ timeSec, buildPlay: buildRestart });
  }
  plays.push(...scheduleRegulationGoals(random, fixture, Math.min(durationSec, REGULATION_SEC)));
  for (const [minCount, maxCount, buildPlay] of NON_SCORING_PLAYS) {
    const length = Math.round((random.getInteger(minCount, maxCount) * durationSec) / REGULATION_SEC);
    plays.push(...Array.from({ length }, () => ({ timeSec: random.getInteger(10, durationSec - 1), buildPlay })));
  }
  if (fixture.overtime) {
    const buildPlay = fixture.ourScore > fixture.theirScore ? buildOurGoal : buildTheirGoal;
    plays.push({ timeSec: durationSec, buildPlay });
  }
  return plays.sort((left, right) => left.timeSec - right.timeSec);
}

function getFinalClock(random, { overtime, entry }) {
  if (entry === 'inProgress') return { period: 3, elapsedSec: 258 };
  if (overtime) return { period: DEFAULT_FORMAT.periods + 1, elapsedSec: random.getInteger(45, 200) };
  return { period: DEFAULT_FORMAT.periods, elapsedSec: PERIOD_LENGTH_SEC };
}

/**
 * Generates live actions that end at `fixture`'s score. Returns `{ actions, finalClock, startGoalkeeperId }`. The second
 * goalkeeper of `roster` plays the last period of a lopsided win.
 */
export function generateActions({ random, roster, discipline, fixture }) {
  const [starter, reserve] = roster.filter((player) => player.position === 'goalkeeper');
  const fieldPlayers = roster.filter((player) => player.position !== 'goalkeeper');
  const finalClock = getFinalClock(random, fixture);
  const durationSec = (finalClock.period - 1) * PERIOD_LENGTH_SEC + finalClock.elapsedSec;
  const usesReserve = fixture.ourScore - fixture.theirScore >= RELIEF_GOAL_MARGIN;

  const actions = [];
  let goalkeeper = starter;
  for (const { timeSec, buildPlay } of schedulePlays(random, fixture, durationSec)) {
    const period = Math.floor(timeSec / PERIOD_LENGTH_SEC) + 1;
    if (usesReserve && period === DEFAULT_FORMAT.periods && goalkeeper === starter) {
      goalkeeper = reserve;
      actions.push({ action: 'inGoal', playerId: reserve.id, period, clockSec: 0 });
    }
    for (const action of buildPlay({ random, discipline, players: [...fieldPlayers, goalkeeper] })) {
      actions.push({ playerId: null, ...action, period, clockSec: timeSec % PERIOD_LENGTH_SEC });
    }
  }
  return { actions, finalClock, startGoalkeeperId: starter.id };
}
