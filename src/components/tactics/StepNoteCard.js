import { ScrollView, StyleSheet } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { PLAY_LIMITS } from '../../models/play/play';
import { getCurrentStep, moveStep, setStepNote } from '../../models/play/stepEdits';
import { SPACING } from '../../styles/tokens';
import { IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { LiveTextDialog } from './LiveTextDialog';

/** The current step's note, which opens for editing, and the control that reorders the step. */
export function StepNoteCard({ editor: { board, applyEdit, startTextEdit } }) {
  const { showDialog, showMenu } = useDialogs();
  const { stepIndex, steps } = board;
  const { note } = getCurrentStep(board);
  const title = `Step ${stepIndex + 1}`;

  function editNote() {
    showDialog(LiveTextDialog, {
      title,
      label: 'Coaching note',
      initialText: note,
      multiline: true,
      maxLength: PLAY_LIMITS.noteLength,
      onChange: startTextEdit(setStepNote),
    });
  }

  function showReorderMenu() {
    showMenu({
      title: `Reorder step ${stepIndex + 1}`,
      items: [
        stepIndex > 0 && {
          icon: 'moveLeft',
          label: 'Move earlier',
          onSelect: () => applyEdit(moveStep, stepIndex - 1),
        },
        stepIndex < steps.length - 1 && {
          icon: 'moveRight',
          label: 'Move later',
          onSelect: () => applyEdit(moveStep, stepIndex + 1),
        },
      ],
    });
  }

  return (
    <Panel style={styles.card}>
      <ScrollView key={stepIndex} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Touchable
          label={`Edit note for step ${stepIndex + 1}`}
          accessibilityHint={note}
          style={styles.note}
          onPress={editNote}
        >
          <Typography variant="smallBold">{title}</Typography>
          <Typography variant="small" color={note.trim() ? 'muted' : 'link'}>
            {note.trim() || 'Add a coaching note'}
          </Typography>
        </Touchable>
      </ScrollView>
      {steps.length > 1 && (
        <IconButton
          icon="reorder"
          label="Reorder step"
          color="muted"
          style={styles.reorderButton}
          onPress={showReorderMenu}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1 },
  note: { flexGrow: 1, paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: 6 },
  reorderButton: { alignSelf: 'flex-start' },
});
