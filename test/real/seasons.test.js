import { buildGameLog, buildStatSheet } from '../../src/models/season/seasonTables';
import { computeSeasonTotals } from '../../src/models/season/seasonTotals';
import { STAT_KEYS } from '../../src/models/stats';
import { saveGame } from '../../src/services/gameService';
import { savePlayer } from '../../src/services/playerService';
import { getStats } from '../../src/services/statsService';
import { saveTeam } from '../../src/services/teamService';
import { createTestContext, restartContext } from '../support/testContext';
import { defineRealTests, readRealJsonFiles } from './support/realData';
import { listComparedNames, listMismatches } from './support/realFigures';

// The lines of a season have no time in goal.
const IGNORED_NAMES = ['seconds', 'gaa'];

function convertLine(realLine) {
  const counters = Object.fromEntries(STAT_KEYS.map((key) => [key, realLine[key] ?? 0]));
  return {
    ...counters,
    playerId: realLine.player,
    shotsSaved: Math.max(0, (realLine.shotsOnGoal ?? 0) - counters.goals),
    shotsFaced: counters.saves + counters.goalsAllowed,
    minutes: 0,
    seconds: 0,
  };
}

/** Only the sum of a line's penalty time is published, so its first infraction carries all of it. */
function listInfractions({ player, penalties, penaltySeconds }) {
  return Array.from({ length: penalties ?? 0 }, (_, index) => ({
    type: 'infraction',
    playerId: player,
    durationSec: index === 0 ? (penaltySeconds ?? null) : null,
  }));
}

async function seedRealSeason(context, { team, season, roster, games }) {
  for (const { key, jersey, position } of roster) {
    await savePlayer(context, {
      id: key,
      lastName: key,
      jerseyText: jersey ?? '',
      position: position?.startsWith('G') ? 'goalkeeper' : null,
    });
  }
  const { id: teamId } = await saveTeam(context, { name: team, season, playerIds: roster.map(({ key }) => key) });
  for (const [index, { date, opponent, ourScore, theirScore, overtime, lines, teamRow }] of games.entries()) {
    const realLines = [...lines, { ...teamRow, player: null }];
    await saveGame(context, {
      id: `game${index}`,
      mode: 'coach',
      teamId,
      date,
      opponent,
      ourScore,
      theirScore,
      overtime,
      lines: realLines.map(convertLine),
      events: realLines.flatMap(listInfractions),
    });
  }
  return teamId;
}

async function loadSeasonStats(realSeason) {
  const context = createTestContext();
  const teamId = await seedRealSeason(context, realSeason);
  return getStats(restartContext(context), { season: realSeason.season, teamId });
}

function findRowTotals({ field, goalkeepers }, rowKey) {
  const row = [...(field?.rows ?? []), ...(goalkeepers?.rows ?? [])].find(({ key }) => key === rowKey);
  return row?.totals ?? computeSeasonTotals([]);
}

const realSeasons = readRealJsonFiles('seasons');

defineRealTests(realSeasons, 'matches each player’s published totals', async (realSeason) => {
  const statSheet = buildStatSheet(await loadSeasonStats(realSeason));

  const publishedRows = Object.entries(realSeason.published);
  const mismatches = publishedRows.flatMap(([playerId, published]) =>
    listMismatches(
      playerId,
      findRowTotals(statSheet, playerId),
      published,
      listComparedNames(realSeason, published, IGNORED_NAMES),
    ),
  );
  expect(publishedRows).not.toHaveLength(0);
  expect(mismatches).toEqual([]);
});

defineRealTests(realSeasons, 'matches each game’s team totals', async (realSeason) => {
  const gameLog = buildGameLog(await loadSeasonStats(realSeason));

  const mismatches = realSeason.games.flatMap(({ date, totals = {} }, index) =>
    listMismatches(
      date,
      findRowTotals(gameLog, `game${index}`),
      totals,
      listComparedNames(realSeason, totals, IGNORED_NAMES),
    ),
  );
  expect(mismatches).toEqual([]);
});
