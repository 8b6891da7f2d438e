const defineCounterAction = (label, counter) => ({ label, counters: [counter] });

/**
 * Every live action by key.
 * - `counters` are raised for the action's player, or for the goalkeeper in goal where `creditsGoalkeeper` is set.
 * - `freePositionCounters` are also raised when the action has `freePosition`.
 * - `scoringSide` is the side whose score rises, and `eventType` is the game event that Apply creates.
 * - `shot` marks an action that can have a location. `ourGoal` counts as no shot, so it has none.
 */
export const LIVE_ACTIONS = {
  goal: {
    label: 'Goal',
    counters: ['goals', 'shots'],
    freePositionCounters: ['freePositionShots', 'freePositionGoals'],
    scoringSide: 'us',
    eventType: 'goal',
    shot: { side: 'us', outcome: 'goal' },
  },
  shotMissed: {
    label: 'Shot missed',
    counters: ['shots'],
    freePositionCounters: ['freePositionShots'],
    shot: { side: 'us', outcome: 'missed' },
  },
  shotSaved: {
    label: 'Shot saved',
    counters: ['shots', 'shotsSaved'],
    freePositionCounters: ['freePositionShots'],
    shot: { side: 'us', outcome: 'saved' },
  },
  ourGoal: { label: 'Our goal', counters: [], scoringSide: 'us', eventType: 'goal' },
  save: {
    label: 'Save',
    counters: ['saves', 'shotsFaced'],
    creditsGoalkeeper: true,
    shot: { side: 'them', outcome: 'saved' },
  },
  theirGoal: {
    label: 'Their goal',
    counters: ['goalsAllowed', 'shotsFaced'],
    creditsGoalkeeper: true,
    scoringSide: 'them',
    eventType: 'goal',
    shot: { side: 'them', outcome: 'goal' },
  },
  assist: defineCounterAction('Assist', 'assists'),
  groundBall: defineCounterAction('Ground ball', 'groundBalls'),
  causedTurnover: defineCounterAction('Caused turnover', 'causedTurnovers'),
  turnover: defineCounterAction('Turnover', 'turnovers'),
  clear: defineCounterAction('Clear', 'clears'),
  clearFailed: defineCounterAction('Clear failed', 'clearsFailed'),
  faceoffWon: defineCounterAction('Faceoff won', 'faceoffsWon'),
  faceoffLost: defineCounterAction('Faceoff lost', 'faceoffsLost'),
  drawControl: defineCounterAction('Draw control', 'drawControls'),
  drawLost: defineCounterAction('Draw lost', 'drawsLost'),
  inGoal: { label: 'In goal', counters: [] },
  penalty: { label: 'Penalty', counters: [], eventType: 'infraction' },
  card: { label: 'Card', counters: [], eventType: 'infraction' },
  release: { label: 'Early release', counters: [] },
  timeout: { label: 'Timeout', counters: [], eventType: 'timeout' },
};

export const getActionSide = (action) => LIVE_ACTIONS[action.action].scoringSide ?? action.side ?? 'us';
