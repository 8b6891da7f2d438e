import { View } from 'react-native';
import { PlayerAvatar } from '../../../components/players/PlayerAvatar';
import { Badge } from '../../../components/ui/Badge';
import { Panel } from '../../../components/ui/Panel';
import { Typography } from '../../../components/ui/Typography';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { GOALKEEPER_COLUMNS, hasFieldCounters, listFieldColumns, PENALTY_COLUMNS } from '../../../models/boxScore';
import { computeTotals } from '../../../models/figures';
import { sumInfractions } from '../../../models/gameEvent';
import { formatFullName, formatJerseyAndPosition } from '../../../models/player';
import { hasGoalkeeperCounters } from '../../../models/statLine';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { SPACING } from '../../../styles/tokens';

function FigureGrid({ title, figures, totals }) {
  const styles = useStyles();
  const width = useIsLargeText() ? '50%' : '33.3%';
  return (
    <View style={styles.section}>
      <Typography role="heading" aria-level={2} variant="eyebrow" color="muted">
        {title}
      </Typography>
      <View style={styles.grid}>
        {figures.map(({ key, label, getValue, formatValue }) => (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${formatValue(totals)}`}
            style={[styles.cell, { width }]}
          >
            <Typography variant="figure" color={getValue(totals) ? 'text' : 'muted'}>
              {formatValue(totals)}
            </Typography>
            <Typography variant="small" color="muted">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

/** One player's game. The figures of the line's role come first. A draft may have no `player` yet. */
export function PlayerLinePanel({ line, player, events }) {
  const styles = useStyles();
  const totals = computeTotals([line]);
  const infractions = sumInfractions(events.filter((event) => event.playerId === line.playerId));
  const fieldGrid = <FigureGrid title="Field" figures={listFieldColumns(totals)} totals={totals} />;
  const goalkeeperGrid = <FigureGrid title="In goal" figures={GOALKEEPER_COLUMNS} totals={totals} />;
  const isGoalkeeper = line.role === 'goalkeeper';

  return (
    <Panel>
      {player && (
        <View style={styles.header}>
          <PlayerAvatar player={player} />
          <View style={styles.names}>
            <Typography variant="heading">{formatFullName(player)}</Typography>
            {formatJerseyAndPosition(player) !== '' && (
              <Typography variant="small" color="muted">
                {formatJerseyAndPosition(player)}
              </Typography>
            )}
          </View>
          {line.didNotPlay && <Badge label="Did not play" />}
        </View>
      )}
      {isGoalkeeper && goalkeeperGrid}
      {(!isGoalkeeper || hasFieldCounters(line)) && fieldGrid}
      {!isGoalkeeper && hasGoalkeeperCounters(line) && goalkeeperGrid}
      {infractions.penalties > 0 && <FigureGrid title="Penalties" figures={PENALTY_COLUMNS} totals={infractions} />}
    </Panel>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  section: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: palette.edge },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.sm },
}));
