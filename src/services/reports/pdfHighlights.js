import { FIGURES } from '../../models/figures';
import { formatWinLossRecord } from '../../models/game';
import { markup } from './markup';
import { getMainRole } from './reportedStats';

const MAX_HIGHLIGHT_COUNT = 6;

/** Candidate figures by subject, in order of priority. */
const HIGHLIGHT_KEYS = {
  team: [
    'shootingPct',
    'faceoffPct',
    'drawControls',
    'savePct',
    'groundBalls',
    'causedTurnovers',
    'turnovers',
    'shots',
  ],
  field: ['goals', 'assists', 'points', 'shootingPct', 'faceoffPct', 'drawControls', 'groundBalls', 'causedTurnovers'],
  defender: ['groundBalls', 'causedTurnovers', 'clears', 'drawControls', 'goals', 'assists', 'points'],
  faceoff: ['faceoffPct', 'faceoffsWon', 'drawControls', 'groundBalls', 'goals', 'assists', 'points'],
  goalkeeper: ['saves', 'goalsAllowed', 'savePct', 'gaa', 'timeInGoal', 'shutouts', 'groundBalls'],
};

const SUBJECTS_BY_POSITION = { defense: 'defender', lsm: 'defender', faceoff: 'faceoff' };

/** A rate is recorded once it has an attempt, and a count once it is above zero. */
const isRecorded = (figure, totals) =>
  figure.getFraction ? figure.getValue(totals) !== null : figure.getValue(totals) > 0;

/** Lists the recorded headline figures as `{ label, value }`. `subject` is a key of HIGHLIGHT_KEYS. */
export function listHighlights(totals, subject) {
  return HIGHLIGHT_KEYS[subject]
    .map((key) => FIGURES[key])
    .filter((figure) => isRecorded(figure, totals))
    .map((figure) => ({ label: figure.label, value: figure.formatValue(totals) }));
}

/** Returns the key of HIGHLIGHT_KEYS that suits the player of `stats`. */
export const getPlayerSubject = (stats) =>
  getMainRole(stats) === 'goalkeeper' ? 'goalkeeper' : (SUBJECTS_BY_POSITION[stats.player.position] ?? 'field');

/** Lists the highlights of a player's or a team's `stats`. */
export function listStatsHighlights(stats) {
  const { player, totals } = stats;
  if (player) return listHighlights(totals, getPlayerSubject(stats));
  return [
    { label: 'Record', value: formatWinLossRecord(totals.record) },
    { label: 'Goals for', value: totals.record.goalsFor },
    { label: 'Goals against', value: totals.record.goalsAgainst },
    ...listHighlights(totals, 'team'),
  ];
}

/** Renders as many of `highlights` as fit one row. */
export function renderHighlights(highlights) {
  const tiles = highlights
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ label, value }) => markup`<div><p class="muted">${label}</p><p class="numeric">${value}</p></div>`);
  return tiles.length > 0 && markup`<div class="highlights">${tiles}</div>`;
}
