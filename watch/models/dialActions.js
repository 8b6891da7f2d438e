import { DISCIPLINE_KEYS } from '../../src/models/live/actionPads';
import { LIVE_ACTIONS } from '../../src/models/live/liveActionTypes';
import { formatJersey } from '../../src/models/player';

/** Labels of at most six characters, for the live actions that appear on a dial. */
export const SHORT_ACTION_LABELS = {
  goal: 'Goal',
  assist: 'Assist',
  shotMissed: 'Miss',
  shotSaved: 'Saved',
  groundBall: 'GB',
  causedTurnover: 'CT',
  turnover: 'TO',
  clear: 'Clear',
  faceoffWon: 'Won',
  faceoffLost: 'Lost',
  drawControl: 'Draw',
  drawLost: 'Lost',
  save: 'Save',
  theirGoal: 'GA',
  inGoal: 'Sub in',
};

/** The dial slots in the order of listDialActions. The first four are also free on the scoreboard dial. */
export const ACTION_SLOTS = ['top', 'topLeft', 'topRight', 'bottom', 'left', 'right', 'bottomLeft'];

export const SCOREBOARD_SLOT_COUNT = 4;

/** A player's seven commonest actions, commonest first. */
export function listDialActions({ role, position, discipline }) {
  const { won, lost } = DISCIPLINE_KEYS[discipline];
  if (role === 'goalkeeper')
    return ['save', 'clear', 'turnover', 'groundBall', 'causedTurnover', 'theirGoal', 'inGoal'];
  if (position === 'defense')
    return ['causedTurnover', 'clear', 'turnover', 'groundBall', 'assist', 'shotMissed', 'goal'];
  if (position === 'faceoff') return ['goal', won, lost, 'groundBall', 'assist', 'turnover', 'shotMissed'];
  return ['goal', 'assist', 'shotMissed', 'groundBall', 'causedTurnover', 'turnover', 'shotSaved'];
}

/**
 * Places several tracked `players` on the scoreboard dial's free slots, field players first. A tracked goalkeeper
 * reserves one slot for Save. Those who do not fit go below the dial, and `overflowSlot` scrolls to them.
 */
export function assignPlayerSlots(players, roles, goalkeeperId) {
  const goalkeepers = players.filter((player) => roles[player.id] === 'goalkeeper');
  const orderedPlayers = [...players.filter((player) => !goalkeepers.includes(player)), ...goalkeepers];
  const saveSlot = goalkeepers.length > 0 || goalkeeperId ? 'top' : null;
  const freeSlots = ['topLeft', 'top', 'topRight', 'bottom'].filter((slot) => slot !== saveSlot);
  const overflowSlot = players.length > freeSlots.length ? freeSlots.pop() : null;
  return {
    saveSlot,
    playerSlots: orderedPlayers.slice(0, freeSlots.length).map((player, index) => ({ slot: freeSlots[index], player })),
    overflowSlot,
    overflowPlayers: orderedPlayers.slice(freeSlots.length),
  };
}

/** "#22 GB": the last action, in the few characters that the hub has room for. */
export function abbreviateAction({ action, playerId }, playersById) {
  const { label } = LIVE_ACTIONS[action];
  return playerId ? `${formatJersey(playersById[playerId])} ${SHORT_ACTION_LABELS[action] ?? label}` : label;
}
