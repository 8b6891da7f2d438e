import { ValidationError } from '../../models/errors';
import { computeTotals, FIGURES, findKeptGameIds } from '../../models/figures';
import { isGamePlayed, sortLinesByJersey } from '../../models/game';
import { sumInfractions } from '../../models/gameEvent';
import { formatFullName } from '../../models/player';
import { hasAnyCounter } from '../../models/statLine';
import { groupBy } from '../../utils/collections';
import { shareTextFile } from '../exportFiles';
import { formatGameFileTitle, loadReportedGame } from './reportedGame';

/** The fields after Jersey. One whose value is null was not kept in the game, and is omitted. */
const STAT_FIELDS = [
  { name: 'Goals', getValue: FIGURES.goals.getValue },
  { name: 'Assists', getValue: FIGURES.assists.getValue },
  { name: 'ShotsOnGoal', getValue: FIGURES.shotsOnGoal.getValue },
  { name: 'GroundBalls', getValue: FIGURES.groundBalls.getValue },
  { name: 'FaceoffWon', getValue: FIGURES.faceoffsWon.getValue },
  { name: 'FaceoffAttempts', getValue: (totals) => FIGURES.faceoffPct.getFraction(totals)[1] },
  { name: 'Saves', getValue: FIGURES.saves.getValue },
  { name: 'GoalsAgainst', getValue: FIGURES.goalsAllowed.getValue },
  { name: 'Penalties', getValue: (totals) => totals.penalties },
];

function listPlayerRows({ game, lines, events, playersById }) {
  const keptGameIds = findKeptGameIds(lines);
  return sortLinesByJersey(lines, playersById)
    .filter((line) => line.playerId && (isGamePlayed(game, line) || hasAnyCounter(line)))
    .map((line) => ({
      player: playersById[line.playerId],
      totals: {
        ...computeTotals([line], keptGameIds),
        ...sumInfractions(events.filter((event) => event.playerId === line.playerId)),
      },
    }));
}

function validateJerseys(players) {
  const problems = [];
  for (const [jerseyText, wearers] of groupBy(players, (player) => player.jerseyText)) {
    const names = wearers.map(formatFullName).join(', ');
    if (jerseyText === '') problems.push(`No number: ${names}`);
    else if (wearers.length > 1) problems.push(`#${jerseyText} is shared: ${names}`);
  }
  if (problems.length === 0) return;
  throw new ValidationError(
    `MaxPreps matches players by jersey number, so no file was written. Give these players their own under More, Players.\n\n${problems.join('\n')}`,
  );
}

export async function shareMaxPrepsFile(context, gameId) {
  const detail = await loadReportedGame(context, gameId);
  const rows = listPlayerRows(detail);
  if (rows.length === 0) throw new ValidationError('This game has no player stats to export yet.');
  validateJerseys(rows.map((row) => row.player));

  const fields = STAT_FIELDS.filter((field) => field.getValue(rows[0].totals) !== null);
  const records = [
    ['Jersey', ...fields.map((field) => field.name)],
    ...rows.map(({ player, totals }) => [player.jerseyText, ...fields.map((field) => field.getValue(totals))]),
  ];
  const text = records.map((values) => `${values.join('|')}\n`).join('');
  await shareTextFile(context, { title: `MaxPreps ${formatGameFileTitle(detail)}`, extension: 'txt', text });
}
