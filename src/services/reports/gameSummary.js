import { computeTotals, FIGURES } from '../../models/figures';
import { formatScore, getOpponentLabel, hasScore } from '../../models/game';
import { computeScoreByPeriod } from '../../models/gameEvent';
import { formatLongDate } from '../../models/localDate';
import { comparePlayersByJersey, formatJerseyAndName, formatPlayerLabel } from '../../models/player';
import { hasAnyCounter } from '../../models/statLine';
import { getTeamLabel } from '../../models/team';
import { joinParts } from '../../utils/text';
import { formatMatchup, formatOutcome, loadReportedGame } from './reportedGame';
import { describeTotals, joinParagraphs } from './summaryText';

const CREDITED_STAT_KEYS = ['goals', 'assists', 'saves'];
const TEAM_RATE_LABELS = { shootingPct: 'Shooting', faceoffPct: 'Faceoffs', savePct: 'Saves' };
const TEAM_COUNT_KEYS = ['drawControls', 'groundBalls'];

function describeResult(detail) {
  const { game, team, events } = detail;
  const scoreLine = `${team?.name ?? getTeamLabel(team)} ${game.ourScore}, ${getOpponentLabel(game)} ${game.theirScore}`;
  const tally = computeScoreByPeriod(game, events);
  const periodScores = tally?.labels.map(
    (label, index) => `${label} ${formatScore({ ourScore: tally.us[index], theirScore: tally.them[index] })}`,
  );
  return [
    hasScore(game) ? scoreLine : formatMatchup(detail),
    joinParts(formatOutcome(game), formatLongDate(game.date), game.venue),
    periodScores?.join(', '),
  ];
}

/** "Goals: #22 Grant (3), #3 Patel (2)", or false if no player has the counter `key`. */
function describeContributors({ lines, playersById }, key) {
  const credits = lines
    .filter((line) => line.playerId && line[key] > 0)
    .map((line) => ({ player: playersById[line.playerId], count: line[key] }))
    .sort((left, right) => right.count - left.count || comparePlayersByJersey(left.player, right.player))
    .map(({ player, count }) => `${formatPlayerLabel(player)} (${count})`);
  return credits.length > 0 && `${FIGURES[key].label}: ${credits.join(', ')}`;
}

function describeTeamTotals(totals) {
  const rates = Object.entries(TEAM_RATE_LABELS)
    .filter(([key]) => FIGURES[key].getValue(totals) !== null)
    .map(
      ([key, label]) =>
        `${label} ${FIGURES[key].formatValue(totals)} (${FIGURES[key].getFraction(totals).join(' of ')})`,
    );
  const counts = TEAM_COUNT_KEYS.filter((key) => totals[key] > 0).map((key) => `${FIGURES[key].label} ${totals[key]}`);
  return [...rates, ...counts];
}

function listStatParagraphs(detail) {
  const totals = computeTotals(detail.lines);
  if (!hasAnyCounter(totals)) return [];
  if (detail.athlete) return [[formatJerseyAndName(detail.athlete), ...describeTotals(totals)]];
  return [CREDITED_STAT_KEYS.map((key) => describeContributors(detail, key)), describeTeamTotals(totals)];
}

/** Shares a few lines of plain text about the game, for a team chat. */
export async function shareGameSummary(context, gameId) {
  const detail = await loadReportedGame(context, gameId);
  await context.device.sharing.shareText(joinParagraphs([describeResult(detail), ...listStatParagraphs(detail)]));
}
