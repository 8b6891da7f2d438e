import { getStatusBadge } from '../../../components/games/gameBadges';
import { HeroCard } from '../../../components/ui/HeroCard';
import { Typography } from '../../../components/ui/Typography';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { computeTotals, FIGURES } from '../../../models/figures';
import { formatScore, hasScore, NO_SCORE_LABEL } from '../../../models/game';
import { formatShortDate, getYear } from '../../../models/localDate';
import { hasAnyCounter } from '../../../models/statLine';
import { joinParts } from '../../../utils/text';

const TILE_LABELS = {
  points: 'Points',
  goals: 'Goals',
  assists: 'Assists',
  shootingPct: 'Shooting',
  faceoffPct: 'Faceoffs',
  drawControls: 'Draws',
  saves: 'Saves',
  savePct: 'Save %',
  gaa: 'GAA / 60',
};

function findRestartFigureKey(totals) {
  if (FIGURES.faceoffPct.getValue(totals) !== null) return 'faceoffPct';
  return totals.drawControls > 0 ? 'drawControls' : null;
}

function listFigureKeys({ game, lines }, totals) {
  if (!hasAnyCounter(totals)) return [];
  if (game.mode === 'coach') return ['shootingPct', findRestartFigureKey(totals) ?? 'assists', 'savePct'];
  if (lines[0].role === 'goalkeeper') return ['saves', 'savePct', 'gaa'];
  return ['points', findRestartFigureKey(totals) ?? 'goals', 'shootingPct'];
}

export function GameHero({ detail }) {
  const { game, team, lines } = detail;
  const today = useCurrentDate();
  const totals = computeTotals(lines);
  const isScored = hasScore(game);
  const teamAndSeason = joinParts(team?.name, game.season !== getYear(game.date) && game.season);
  return (
    <HeroCard
      eyebrow={joinParts(formatShortDate(game.date, today), game.venue)}
      title={isScored ? formatScore(game) : NO_SCORE_LABEL}
      titleVariant={isScored ? 'score' : 'title'}
      badges={[
        (isScored || game.status === 'draft') && getStatusBadge(game),
        game.overtime && { label: 'Overtime', tone: 'warning' },
        game.tiebreak && { label: 'Tiebreak', tone: 'warning' },
      ]}
      figures={listFigureKeys(detail, totals).map((key) => ({
        label: TILE_LABELS[key],
        value: FIGURES[key].formatValue(totals),
      }))}
    >
      {teamAndSeason !== '' && (
        <Typography variant="small" color="onHeroMuted">
          {teamAndSeason}
        </Typography>
      )}
    </HeroCard>
  );
}
