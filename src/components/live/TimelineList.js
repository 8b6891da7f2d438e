import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import { formatScore } from '../../models/game';
import { formatGameTime } from '../../models/gameFormat';
import { describeTimelineAction, listTimelineRows } from '../../models/live/timeline';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';
import { NO_SCROLL_ANCHORING } from '../layout/RecordList';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const TimelineRow = memo(function TimelineRow({ action, time, title, detail, score, scoringSide, onPress }) {
  const styles = useStyles();
  const label = [time, title, detail].filter(Boolean).join(', ');
  const scoreHint = score ? `Score ${formatScore(score)}` : undefined;
  const content = (
    <>
      <Typography variant="small" color="muted" style={styles.time}>
        {time}
      </Typography>
      <View style={styles.texts}>
        <Typography variant="bodyBold">{title}</Typography>
        {Boolean(detail) && (
          <Typography variant="small" color="muted">
            {detail}
          </Typography>
        )}
      </View>
      {score && <Badge label={formatScore(score)} tone={scoringSide === 'us' ? 'success' : 'danger'} />}
    </>
  );
  if (!onPress)
    return (
      <View accessible role="group" aria-label={label} accessibilityHint={scoreHint} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable label={label} accessibilityHint={scoreHint} style={styles.row} onPress={() => onPress(action)}>
      {content}
    </Touchable>
  );
});

/** The session's actions, newest first. Without `onPressAction` it is read-only. */
export function TimelineList({ liveState, playersById, onPressAction, renderScrollComponent }) {
  return (
    <FlashList
      data={listTimelineRows(liveState)}
      keyExtractor={(row) => row.action.id}
      renderItem={({ item }) => (
        <TimelineRow
          {...item}
          {...describeTimelineAction(liveState.session, item.action, playersById)}
          time={formatGameTime(liveState.session, item.action)}
          onPress={onPressAction}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="timeline" title="Nothing recorded yet" message="Every tap appears here, newest first." />
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      renderScrollComponent={renderScrollComponent}
      tabIndex={0}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.edge,
  },
  time: { minWidth: 64 },
  texts: { flex: 1 },
}));
