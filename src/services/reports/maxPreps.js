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

/** Lists the deleted players whose jersey is blank or shared. The user can no longer give them a number. */
function listUnmatchablePlayers(players) {
  const hasOwnJersey = (player) =>
    player.jerseyText !== '' && players.every((other) => other === player || other.jerseyText !== player.jerseyText);
  return players.filter((player) => player.deleted && !hasOwnJersey(player));
}

/** `confirmOmission(names)` resolves to whether the deleted players that cannot be matched may be left out. */
export async function shareMaxPrepsFile(context, gameId, confirmOmission) {
  const detail = await loadReportedGame(context, gameId);
  const allRows = listPlayerRows(detail);
  const omittedPlayers = listUnmatchablePlayers(allRows.map((row) => row.player));
  const rows = allRows.filter((row) => !omittedPlayers.includes(row.player));
  if (rows.length === 0) throw new ValidationError('This game has no player stats to export yet.');
  validateJerseys(rows.map((row) => row.player));
  if (omittedPlayers.length > 0 && !(await confirmOmission(omittedPlayers.map(formatFullName)))) return;

  const fields = STAT_FIELDS.filter((field) => field.getValue(rows[0].totals) !== null);
  const records = [
    ['Jersey', ...fields.map((field) => field.name)],
    ...rows.map(({ player, totals }) => [player.jerseyText, ...fields.map((field) => field.getValue(totals))]),
  ];
  const text = records.map((values) => `${values.join('|')}\n`).join('');
  await shareTextFile(context, { title: `MaxPreps ${formatGameFileTitle(detail)}`, extension: 'txt', text });
}
