import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { getItemPoint } from '../../models/play/boardElements';
import { labelItem, moveItem, removeItem, removeStroke } from '../../models/play/elementEdits';
import { translatePoint } from '../../models/play/geometry';
import { formatItemName, PLAY_LIMITS, STROKE_KIND_LABELS } from '../../models/play/play';
import { SPACING } from '../../styles/tokens';
import { Button, IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Typography } from '../ui/Typography';
import { LiveTextDialog } from './LiveTextDialog';

/** Each offset is one field unit. */
const NUDGES = [
  { icon: 'moveLeft', label: 'Move left', offset: [-1, 0] },
  { icon: 'moveUp', label: 'Move up', offset: [0, -1] },
  { icon: 'moveDown', label: 'Move down', offset: [0, 1] },
  { icon: 'moveRight', label: 'Move right', offset: [1, 0] },
];

function SelectionSummary({ title, hint, onDeselect }) {
  useAnnouncement(`${title} selected`);
  return (
    <Panel style={styles.summary}>
      <View style={styles.fill}>
        <Typography variant="smallBold">{title}</Typography>
        <Typography variant="small" color="muted">
          {hint}
        </Typography>
      </View>
      <IconButton icon="close" label="Deselect" color="muted" onPress={onDeselect} />
    </Panel>
  );
}

export function SelectedItemPanel({ editor: { board, applyEdit, startTextEdit }, item, hint, onDeselect }) {
  const { showDialog } = useDialogs();
  const nudgeItem = (offset) =>
    applyEdit(moveItem, item.id, translatePoint(getItemPoint(board.field, item), [0, 0], offset));

  function editLabel() {
    showDialog(LiveTextDialog, {
      title: 'Edit label',
      label: 'Label',
      hint: 'Up to three characters fit inside a player. Longer labels go underneath.',
      initialText: item.label,
      maxLength: PLAY_LIMITS.labelLength,
      autoCorrect: false,
      selectTextOnFocus: true,
      onChange: startTextEdit((initialBoard, label) => labelItem(initialBoard, item.id, label)),
    });
  }

  function handleRemove() {
    onDeselect();
    applyEdit(removeItem, item.id);
  }

  return (
    <>
      <SelectionSummary title={formatItemName(item)} hint={hint} onDeselect={onDeselect} />
      <View style={styles.buttons}>
        {NUDGES.map(({ icon, label, offset }) => (
          <IconButton key={label} icon={icon} label={label} isOutlined onPress={() => nudgeItem(offset)} />
        ))}
        <Button variant="tinted" label="Label" style={styles.fill} onPress={editLabel} />
        <IconButton icon="delete" label="Remove" color="danger" isOutlined onPress={handleRemove} />
      </View>
    </>
  );
}

export function SelectedStrokePanel({ editor: { applyEdit }, stroke, onDeselect }) {
  function handleErase() {
    onDeselect();
    applyEdit(removeStroke, stroke.id);
  }

  return (
    <>
      <SelectionSummary
        title={`${STROKE_KIND_LABELS[stroke.kind]} line`}
        hint="Tap the field to keep it."
        onDeselect={onDeselect}
      />
      <Button variant="secondary" icon="erase" label="Erase line" onPress={handleErase} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingLeft: SPACING.md },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
});
