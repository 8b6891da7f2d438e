import { computeTotals } from '../../src/models/figures';
import { createStatLine, splitSeconds } from '../../src/models/statLine';
import { STAT_KEYS } from '../../src/models/stats';
import { defineRealTests, readRealJsonFiles } from './support/realData';
import { listComparedNames, listMismatches } from './support/realFigures';

const IGNORED_NAMES = ['player', 'team', 'minutes'];

function convertRow(row) {
  const counters = Object.fromEntries(STAT_KEYS.map((key) => [key, row[key] ?? 0]));
  return {
    ...createStatLine({ gameId: 'season', playerId: row.player }),
    ...counters,
    ...splitSeconds(counters.seconds),
    shotsSaved: row.shotsOnGoal ? row.shotsOnGoal - counters.goals : 0,
    faceoffsLost: row.faceoffsTaken ? row.faceoffsTaken - counters.faceoffsWon : counters.faceoffsLost,
    shotsFaced: counters.saves + counters.goalsAllowed,
  };
}

defineRealTests(readRealJsonFiles('tables'), 'matches its published ratios', (realTable) => {
  const mismatches = realTable.rows.flatMap((row) =>
    listMismatches(row.player, computeTotals([convertRow(row)]), row, listComparedNames(realTable, row, IGNORED_NAMES)),
  );
  expect(realTable.rows).not.toHaveLength(0);
  expect(mismatches).toEqual([]);
});
