import { useStats } from '../../hooks/queries/useStats';
import { computeTotals, NO_VALUE } from '../../models/figures';
import { computeWinLossRecord } from '../../models/game';
import { listHeadlineFigures } from '../../models/season/headlineFigures';
import { RecoveryMessage } from '../layout/RecoveryPanel';
import { DuplicateGamesNotice } from '../stats/StatsNotices';
import { HeroCard } from '../ui/HeroCard';

function listPlaceholderFigures(player) {
  const totals = { ...computeTotals([]), record: computeWinLossRecord([]) };
  return listHeadlineFigures({ player, totals }).map(({ label }) => ({ label, value: NO_VALUE }));
}

/**
 * A HeroCard with the career of `player` or the current season of `team`. The figures load after the card, because
 * they need every stat line.
 */
export function ProfileHero({ player, team, ...heroProps }) {
  const { data, error, refetch } = useStats({
    playerId: player?.id ?? null,
    teamId: team?.id ?? null,
    season: team?.season || null,
  });
  const stats = error ? undefined : data;
  return (
    <>
      <HeroCard figures={stats ? listHeadlineFigures(stats) : listPlaceholderFigures(player)} {...heroProps} />
      {stats && <DuplicateGamesNotice duplicates={stats.duplicates} />}
      {error && <RecoveryMessage error={error} onRetry={refetch} />}
    </>
  );
}
