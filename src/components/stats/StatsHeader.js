import { StyleSheet, View } from 'react-native';
import { listHeadlineFigures } from '../../models/season/headlineFigures';
import { describeStats } from '../../models/season/seasonLabels';
import { SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { HeroCard } from '../ui/HeroCard';
import { PanelGrid } from './StatsLayout';
import { DuplicateGamesNotice, UnappliedSessionsNotice } from './StatsNotices';

/** The hero card of `stats` and the notices about them. `children` are the controls, beside the card on a tablet. */
export function StatsHeader({ stats, heroAction, children }) {
  const { title, subtitle } = describeStats(stats);
  return (
    <>
      <PanelGrid minWidth={360} maxColumnCount={2}>
        <HeroCard
          eyebrow={subtitle}
          title={title}
          leading={stats.player && <PlayerAvatar player={stats.player} size={48} />}
          badges={[{ label: formatCount(stats.totals.gamesPlayed, 'game'), tone: 'info' }]}
          figures={listHeadlineFigures(stats)}
        >
          {heroAction}
        </HeroCard>
        <View style={styles.controls}>
          {children}
          <UnappliedSessionsNotice playerId={stats.filter.playerId} />
        </View>
      </PanelGrid>
      <DuplicateGamesNotice duplicates={stats.duplicates} />
    </>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm } });
