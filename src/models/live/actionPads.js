import { LIVE_ACTIONS } from './liveActionTypes';

/** Every scoring button by key. `action` and `side` are what it records; buttons without `action` change the pad. */
export const PAD_BUTTONS = {
  ...Object.fromEntries(Object.entries(LIVE_ACTIONS).map(([action, { label }]) => [action, { label, action }])),
  assistedGoal: { label: 'Assisted goal', action: 'goal' },
  inGoal: { label: 'Put in goal', action: 'inGoal' },
  penalty: { label: 'Penalty', action: 'penalty', side: 'us' },
  card: { label: 'Card', action: 'card', side: 'us' },
  theirPenalty: { label: 'Their penalty', action: 'penalty', side: 'them' },
  theirCard: { label: 'Their card', action: 'card', side: 'them' },
  timeout: { label: 'Our timeout', action: 'timeout', side: 'us' },
  theirTimeout: { label: 'Their timeout', action: 'timeout', side: 'them' },
  freePosition: { label: 'Free position' },
  more: { label: 'More' },
};

export const DISCIPLINE_KEYS = {
  boys: {
    won: 'faceoffWon',
    lost: 'faceoffLost',
    infraction: 'penalty',
    theirInfraction: 'theirPenalty',
    extra: 'clear',
  },
  girls: {
    won: 'drawControl',
    lost: 'drawLost',
    infraction: 'card',
    theirInfraction: 'theirCard',
    extra: 'freePosition',
  },
};

const POSSESSION_KEYS = ['groundBall', 'causedTurnover', 'turnover'];
const COUNTER_KEYS = [
  'shotMissed',
  'shotSaved',
  'freePosition',
  ...POSSESSION_KEYS,
  'clear',
  'clearFailed',
  'faceoffWon',
  'faceoffLost',
  'drawControl',
  'drawLost',
];
const PLAYER_KEYS = ['goal', 'assistedGoal', 'assist', ...COUNTER_KEYS, 'penalty', 'card', 'inGoal'];
const BENCH_KEYS = ['timeout', 'theirTimeout', 'penalty', 'theirPenalty', 'card', 'theirCard'];

/**
 * The button keys of a pad, as three rows. `role` is field, goalkeeper or team. A button that two roles share has the
 * same position in both, so that selecting a card moves nothing.
 */
export function getPadRows({ role, discipline, hasAssistedGoal = true }) {
  const { won, lost, infraction, theirInfraction, extra } = DISCIPLINE_KEYS[discipline];
  const rowsByRole = {
    field: [
      ['goal', hasAssistedGoal ? 'assistedGoal' : 'assist', 'shotMissed', 'shotSaved'],
      [...POSSESSION_KEYS, extra],
      [won, lost, infraction, 'more'],
    ],
    goalkeeper: [['inGoal'], [...POSSESSION_KEYS, 'clear'], ['assist', 'clearFailed', infraction, 'more']],
    team: [
      ['ourGoal', theirInfraction, 'timeout', 'theirTimeout'],
      [...POSSESSION_KEYS, 'clear'],
      [won, 'clearFailed', infraction, 'more'],
    ],
  };
  return rowsByRole[role];
}

/** Every button key that applies to a player, or to the team when `playerId` is null. */
export function listApplicableKeys({ playerId, mode, playerCount }) {
  if (playerId) return PLAYER_KEYS.filter((key) => key !== 'assistedGoal' || playerCount > 1);
  return mode === 'coach' ? [...BENCH_KEYS, ...COUNTER_KEYS] : BENCH_KEYS;
}
