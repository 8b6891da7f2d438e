import { compareText, formatCount } from '../../utils/text';
import { FIGURES, formatQuotient } from '../figures';
import { formatWinLossRecord } from '../game';
import { formatFullName } from '../player';
import { getSecondsInGoal } from '../statLine';
import { createTeamLabels } from './seasonLabels';
import { sortRows } from './seasonTables';
import { computeGroupTotals, computePlayerTotals, SEASON_SHUTOUTS_FIGURE } from './seasonTotals';

const describeGames = (totals) => formatCount(totals.gamesPlayed, 'game');

const defineCountCategory = (figure, describeTotals = describeGames) => ({ figure, describeTotals });

/** `minimum` is `{ perGame, min, max, unit }`; see getMinimumAttempts. */
const definePercentCategory = (figure, minimum) => ({
  figure,
  minimum,
  getAttempts: (totals) => figure.getFraction(totals)[1],
  describeTotals: (totals) => figure.getFraction(totals).join(' of '),
});

const definePerGameCategory = (key, label, isLowerBetter) => ({
  figure: {
    key,
    label,
    getValue: ({ record }) => record[key] / record.gameCount,
    formatValue: ({ record }) => formatQuotient(record[key], record.gameCount, 1),
  },
  isLowerBetter,
  minimum: { perGame: 0.2, min: 1, max: 3, unit: ['scored game'] },
  getAttempts: ({ record }) => record.gameCount,
  describeTotals: ({ record }) => `${record[key]} in ${formatCount(record.gameCount, 'game')}`,
});

const RECORD_CATEGORIES = [
  defineCountCategory(
    {
      key: 'wins',
      label: 'Wins',
      getValue: ({ record }) => record.win,
      formatValue: ({ record }) => String(record.win),
    },
    ({ record }) => formatWinLossRecord(record),
  ),
  definePerGameCategory('goalsFor', 'Goals for per game', false),
  definePerGameCategory('goalsAgainst', 'Goals against per game', true),
];

const LINE_CATEGORIES = [
  defineCountCategory(FIGURES.points, (totals) => `${totals.goals} G · ${totals.assists} A`),
  defineCountCategory(FIGURES.goals),
  defineCountCategory(FIGURES.assists),
  definePercentCategory(FIGURES.shootingPct, { perGame: 1, min: 3, max: 20, unit: ['shot'] }),
  defineCountCategory(FIGURES.groundBalls),
  defineCountCategory(FIGURES.causedTurnovers),
  definePercentCategory(FIGURES.faceoffPct, { perGame: 2, min: 5, max: 40, unit: ['faceoff'] }),
  defineCountCategory(FIGURES.drawControls),
  definePercentCategory(FIGURES.drawPct, { perGame: 2, min: 5, max: 40, unit: ['draw'] }),
  defineCountCategory(FIGURES.freePositionGoals),
  defineCountCategory(FIGURES.saves),
  definePercentCategory(FIGURES.savePct, { perGame: 2, min: 5, max: 40, unit: ['shot faced', 'shots faced'] }),
  {
    figure: FIGURES.gaa,
    isLowerBetter: true,
    minimum: { perGame: 8, min: 20, max: 160, unit: ['minute'] },
    getAttempts: (totals) => getSecondsInGoal(totals) / 60,
    describeTotals: (totals) => `${totals.goalsAllowed} in ${FIGURES.timeInGoal.formatValue(totals)}`,
  },
  defineCountCategory(SEASON_SHUTOUTS_FIGURE),
];

/** The minimum grows by `perGame` for each of `gameCount` games, from `min` up to `max`. */
const getMinimumAttempts = ({ perGame, min, max }, gameCount) =>
  Math.min(max, Math.max(min, Math.floor(perGame * gameCount)));

function rankContenders(contenders, { figure, isLowerBetter, describeTotals }) {
  const rows = [];
  for (const { key, label, totals } of sortRows(contenders, figure, isLowerBetter)) {
    const value = figure.getValue(totals);
    const rank = rows.at(-1)?.value === value ? rows.at(-1).rank : rows.length + 1;
    rows.push({ key, label, rank, value, text: figure.formatValue(totals), detail: describeTotals(totals) });
  }
  return rows;
}

function buildLeaderboard(category, contenders, gameCount) {
  const { figure, minimum, getAttempts } = category;
  const minimumAttempts = minimum && getMinimumAttempts(minimum, gameCount);
  const isQualified = ({ totals }) => (minimum ? getAttempts(totals) >= minimumAttempts : figure.getValue(totals) > 0);
  const rows = rankContenders(contenders.filter(isQualified), category);
  const hasData = minimum ? contenders.some(({ totals }) => getAttempts(totals) > 0) : rows.length > 0;
  if (!hasData) return null;
  const minimumText = minimum ? `Minimum ${formatCount(minimumAttempts, ...minimum.unit)}` : null;
  return { key: figure.key, title: figure.label, minimumText, rows };
}

function buildLeaderboards(categories, groups, getLabel) {
  const contenders = groups
    .filter(({ key }) => key !== null)
    .map((group) => ({ ...group, label: getLabel(group.key) }))
    .sort((left, right) => compareText(left.label, right.label));
  const gameCount = Math.max(0, ...contenders.map(({ totals }) => totals.gamesPlayed));
  return categories.map((category) => buildLeaderboard(category, contenders, gameCount)).filter(Boolean);
}

// Each builder lists `{ key, title, minimumText, rows }` per category with data. `rows` are everyone who qualifies,
// best first, as `{ key, label, rank, value, text, detail }`.

export function buildPlayerLeaders(stats) {
  return buildLeaderboards(LINE_CATEGORIES, computePlayerTotals(stats), (id) => formatFullName(stats.playersById[id]));
}

const listGroupCategories = (filter) =>
  filter.playerId ? LINE_CATEGORIES : [...RECORD_CATEGORIES, ...LINE_CATEGORIES];

export function buildTeamLeaders({ filter, entries, keptGameIds, teamsById }) {
  const groups = computeGroupTotals(entries, keptGameIds, (entry) => entry.game.teamId);
  const labelsById = createTeamLabels(groups.map(({ key }) => key).filter(Boolean), teamsById);
  return buildLeaderboards(listGroupCategories(filter), groups, (id) => labelsById[id]);
}

export function buildSeasonLeaders({ filter, entries, keptGameIds }) {
  const groups = computeGroupTotals(entries, keptGameIds, (entry) => entry.game.season);
  return buildLeaderboards(listGroupCategories(filter), groups, (season) => season);
}

/** Keeps the first `count` of `rows` and the one with `selectedKey`, and counts the rows cut off in a tie. */
export function selectTopRows(rows, count, selectedKey) {
  const isKept = (row, index) => index < count || row.key === selectedKey;
  return {
    topRows: rows.filter(isKept),
    omittedTieCount: rows.filter((row, index) => !isKept(row, index) && row.rank <= count).length,
  };
}
