import { buildBoxScore } from '../../src/models/boxScore';

const LEADING_FIGURE_KEYS = ['points', 'shootingPct', 'savePct', 'gaa'];

function listTableFigures({ columns, rows }) {
  // The last row is the total, or the only line.
  const figures = columns.map(({ key, label }, index) => ({ key, label, text: rows.at(-1).cells[index] }));
  const isLeading = ({ key }) => LEADING_FIGURE_KEYS.includes(key);
  return [...figures.filter(isLeading), ...figures.filter((figure) => !isLeading(figure))];
}

/** Lists `{ key, label, text }` for the box score's totals, derived figures first. Takes buildBoxScore's argument. */
export function listSummaryFigures(source) {
  const { field, goalkeepers } = buildBoxScore(source);
  const isGoalkeeperOnly = source.lines.every((line) => line.role === 'goalkeeper');
  return (isGoalkeeperOnly ? [goalkeepers, field] : [field, goalkeepers]).filter(Boolean).flatMap(listTableFigures);
}
