import { saveGame } from '../../src/services/gameService';
import { getStats } from '../../src/services/statsService';
import { saveTeam } from '../../src/services/teamService';
import { seedTeam } from './factories';
import { createTestContext } from './testContext';

/** Saves the teams `hawks` and `storm`, and `games`. Each defaults to a 10–5 coach game with an opponent of its own. */
export async function seedSeason(context, games) {
  await seedTeam(context);
  await saveTeam(context, { id: 'storm', name: 'Lakeside Storm', season: 'Spring 2027' });
  for (const [index, game] of games.entries()) {
    await saveGame(context, {
      id: `game${index + 1}`,
      mode: 'coach',
      teamId: 'hawks',
      date: '2027-04-10',
      opponent: `Opponent ${index + 1}`,
      ourScore: 10,
      theirScore: 5,
      ...game,
    });
  }
}

export async function createSeasonContext(games) {
  const context = createTestContext();
  await seedSeason(context, games);
  return context;
}

export const loadSeasonStats = async (games, filter) => getStats(await createSeasonContext(games), filter);

/** Returns `{ [columnKey]: cell }` for the row of `table` with `label`. */
export function readTableRow({ columns, rows }, label) {
  const { cells } = rows.find((row) => row.label === label);
  return Object.fromEntries(columns.map((column, index) => [column.key, cells[index]]));
}
