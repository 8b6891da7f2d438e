import { FIGURES } from '../../models/figures';
import { markup } from './markup';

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
  goalkeeper: ['saves', 'goalsAllowed', 'savePct', 'gaa', 'timeInGoal', 'shutouts', 'groundBalls'],
};

/** A rate is recorded once it has an attempt, and a count once it is above zero. */
const isRecorded = (figure, totals) =>
  figure.getFraction ? figure.getValue(totals) !== null : figure.getValue(totals) > 0;

/** Lists the recorded headline figures as `{ label, value }`. `subject` is team, field or goalkeeper. */
export function listHighlights(totals, subject) {
  return HIGHLIGHT_KEYS[subject]
    .map((key) => FIGURES[key])
    .filter((figure) => isRecorded(figure, totals))
    .map((figure) => ({ label: figure.label, value: figure.formatValue(totals) }));
}

/** Renders as many of `highlights` as fit one row. */
export function renderHighlights(highlights) {
  const tiles = highlights
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ label, value }) => markup`<div><p class="muted">${label}</p><p class="numeric">${value}</p></div>`);
  return tiles.length > 0 && markup`<div class="highlights">${tiles}</div>`;
}
