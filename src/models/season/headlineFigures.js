import { FIGURES, formatQuotient } from '../figures';
import { formatWinLossRecord } from '../game';
import { hasGoalkeeperCounters } from '../statLine';

const SHORT_LABELS = {
  gaa: 'GAA per 60',
  groundBalls: 'Ground balls',
  causedTurnovers: 'Caused TO',
  faceoffsWon: 'FO won',
};

const SCORER_FIGURE_KEYS = ['goals', 'assists', 'points'];
const DEFENDER_FIGURE_KEYS = ['groundBalls', 'causedTurnovers', 'points'];
const FIGURE_KEYS_BY_POSITION = {
  defense: DEFENDER_FIGURE_KEYS,
  lsm: DEFENDER_FIGURE_KEYS,
  faceoff: ['faceoffsWon', 'faceoffPct', 'groundBalls'],
  goalkeeper: ['saves', 'savePct', 'gaa'],
};

function listPlayerFigures(player, totals) {
  const position = player.position ?? (hasGoalkeeperCounters(totals) ? 'goalkeeper' : null);
  return (FIGURE_KEYS_BY_POSITION[position] ?? SCORER_FIGURE_KEYS).map((key) => ({
    label: SHORT_LABELS[key] ?? FIGURES[key].label,
    value: FIGURES[key].formatValue(totals),
  }));
}

/** Lists the three `{ label, value }` that sum up `stats`: by position for a player, else the record and goals per game. */
export function listHeadlineFigures({ player, totals }) {
  if (player) return listPlayerFigures(player, totals);
  const { record } = totals;
  return [
    { label: 'Record', value: formatWinLossRecord(record) },
    { label: 'For', value: formatQuotient(record.goalsFor, record.gameCount, 1) },
    { label: 'Against', value: formatQuotient(record.goalsAgainst, record.gameCount, 1) },
  ];
}
