import { View } from 'react-native';
import { Touchable } from '../../../src/components/ui/Touchable';
import { Typography } from '../../../src/components/ui/Typography';
import { useDialogs } from '../../../src/context/DialogContext';
import { useSessionCommand } from '../../../src/hooks/live/useSessionCommand';
import { formatScore } from '../../../src/models/game';
import { formatGameTime } from '../../../src/models/gameFormat';
import { describeAction } from '../../../src/models/live/actionText';
import { isApplied } from '../../../src/models/live/liveSession';
import { listTimelineRows } from '../../../src/models/live/timeline';
import { deleteAction } from '../../../src/services/live/liveActionService';
import { RADIUS, SPACING } from '../../../src/styles/tokens';
import { joinParts } from '../../../src/utils/text';
import { ListMessage } from '../../components/ListText';
import { RoundList } from '../../components/RoundList';
import { createRoundStyles } from '../../styles/createRoundStyles';
import { LiveBoundary } from './LiveBoundary';

const TITLE_COLORS = { goal: 'link', ourGoal: 'link', theirGoal: 'danger', save: 'success' };

function TimelineRow({ row: { action, score }, session, playersById }) {
  const styles = useStyles();
  const { requestConfirmation } = useDialogs();
  const runCommand = useSessionCommand(session.id);
  const { title, detail } = describeAction(action, playersById);
  const caption = joinParts(formatGameTime(session, action), detail);
  const label = `${title}, ${caption}`;

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete event?',
      message: `${label}. Undo cannot bring it back.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) runCommand(deleteAction, action.id);
  }

  const content = (
    <>
      <Typography variant="smallBold" color={TITLE_COLORS[action.action]}>
        {joinParts(title, score && formatScore(score))}
      </Typography>
      <Typography variant="caption" color="muted">
        {caption}
      </Typography>
    </>
  );
  return isApplied(session) ? (
    <View accessible style={styles.row}>
      {content}
    </View>
  ) : (
    <Touchable label={label} style={styles.row} onPress={confirmDelete}>
      {content}
    </Touchable>
  );
}

export function LiveTimelineScreen({ navigation }) {
  return (
    <LiveBoundary>
      {({ session, activeActions, playersById }) => (
        <RoundList
          title="Timeline"
          onBack={navigation.goBack}
          items={listTimelineRows({ session, activeActions }).map((row) => ({ ...row, id: row.action.id }))}
          renderItem={(row) => <TimelineRow row={row} session={session} playersById={playersById} />}
        >
          {activeActions.length === 0 && <ListMessage>No events yet. Each stat you tap is listed here.</ListMessage>}
        </RoundList>
      )}
    </LiveBoundary>
  );
}

const useStyles = createRoundStyles(({ palette, scale, targetSize }) => ({
  row: {
    justifyContent: 'center',
    minHeight: targetSize,
    paddingHorizontal: 14 * scale,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.card,
  },
}));
