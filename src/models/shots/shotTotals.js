import { groupBy } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { FIGURES, formatPercent } from '../figures';
import { findShotZone, SHOT_AREAS } from './shotZones';

export const OUTCOME_LABELS = { goal: 'Goal', saved: 'Saved', missed: 'Missed' };

/** Their missed shots are not recorded. `figureKeys` name the count of `successOutcome`, of shots, and their ratio. */
export const SHOT_SIDES = {
  us: { outcomes: ['goal', 'saved', 'missed'], successOutcome: 'goal', figureKeys: ['goals', 'shots', 'shootingPct'] },
  them: { outcomes: ['goal', 'saved'], successOutcome: 'saved', figureKeys: ['saves', 'shotsFaced', 'savePct'] },
};

const SHARE_COLUMN = { key: 'share', label: 'Share of shots', abbreviation: 'Share' };

export const countOutcome = (shots, outcome) => shots.filter((shot) => shot.outcome === outcome).length;

function computeShotTotals(side, shots) {
  const successCount = countOutcome(shots, SHOT_SIDES[side].successOutcome);
  return {
    shotCount: shots.length,
    goalCount: countOutcome(shots, 'goal'),
    successCount,
    percentText: formatPercent(successCount, shots.length),
  };
}

/**
 * Lists a `{ side, discipline, shots, totals, zoneTotals }` for each field that one side of splitShotsBySide has shots
 * on. The men's and women's fields differ in size, so they never share a chart.
 */
export function listShotCharts({ side, locatedShots }) {
  return [...groupBy(locatedShots, (shot) => shot.discipline)].map(([discipline, shots]) => {
    const shotsByZone = groupBy(shots, (shot) => findShotZone(discipline, shot.location));
    const zoneTotals = SHOT_AREAS[discipline].zones.map((zone) => ({
      zone,
      ...computeShotTotals(side, shotsByZone.get(zone) ?? []),
    }));
    return { side, discipline, shots, totals: computeShotTotals(side, shots), zoneTotals };
  });
}

/** The chart's figures by zone, as DataTable takes them. */
export function buildZoneTable({ side, totals, zoneTotals }) {
  const listCells = ({ successCount, shotCount, percentText }) => [
    successCount,
    shotCount,
    percentText,
    formatPercent(shotCount, totals.shotCount),
  ];
  return {
    columns: [...SHOT_SIDES[side].figureKeys.map((key) => FIGURES[key]), SHARE_COLUMN],
    rows: [
      ...zoneTotals.map(({ zone, ...counts }) => ({ key: zone.key, label: zone.label, cells: listCells(counts) })),
      { key: 'total', label: 'All zones', cells: listCells(totals), isTotal: true },
    ],
  };
}

/** The chart's text alternative, such as "Crease: 2 goals on 3 shots. Slot: 0 goals on 1 shot." */
export function describeShotChart({ zoneTotals }) {
  return zoneTotals
    .filter(({ shotCount }) => shotCount > 0)
    .map(
      ({ zone, goalCount, shotCount }) =>
        `${zone.label}: ${formatCount(goalCount, 'goal')} on ${formatCount(shotCount, 'shot')}.`,
    )
    .join(' ');
}
