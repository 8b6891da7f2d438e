import { FIGURES } from '../../models/figures';
import { hasGoalkeeperCounters } from '../../models/statLine';
import { formatCount } from '../../utils/text';

/** Describes `totals` in words, one line per subject, omitting what was not recorded. */
export function describeTotals(totals) {
  function describeCount(key, singular, plural) {
    const count = FIGURES[key].getValue(totals);
    return count > 0 && formatCount(count, singular, plural);
  }
  function describeRate(key, suffix) {
    return FIGURES[key].getValue(totals) !== null && `${FIGURES[key].formatValue(totals)} ${suffix}`;
  }
  function describeFraction(key, suffix) {
    const [successCount, attemptCount] = FIGURES[key].getFraction(totals);
    return attemptCount > 0 && `${successCount} of ${attemptCount} ${suffix} (${FIGURES[key].formatValue(totals)})`;
  }

  const goalkeeperPhrases = [
    formatCount(totals.saves, 'save'),
    formatCount(totals.goalsAllowed, 'goal allowed', 'goals allowed'),
    describeRate('savePct', 'saved'),
    describeRate('gaa', FIGURES.gaa.label),
  ];
  const phrasesByLine = [
    [describeCount('goals', 'goal'), describeCount('assists', 'assist'), describeCount('points', 'point')],
    [
      describeCount('shots', 'shot'),
      describeRate('shootingPct', 'shooting'),
      describeCount('freePositionGoals', 'free-position goal'),
    ],
    hasGoalkeeperCounters(totals) ? goalkeeperPhrases : [],
    [describeFraction('faceoffPct', 'faceoffs won'), describeCount('drawControls', 'draw control')],
    [
      describeCount('groundBalls', 'ground ball'),
      describeCount('causedTurnovers', 'caused turnover'),
      describeCount('clears', 'clear'),
      describeCount('turnovers', 'turnover'),
    ],
  ];
  return phrasesByLine.map((phrases) => phrases.filter(Boolean).join(', ')).filter(Boolean);
}

/** Joins `paragraphs`, each an array of lines, skipping falsy lines and empty paragraphs. */
export function joinParagraphs(paragraphs) {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
