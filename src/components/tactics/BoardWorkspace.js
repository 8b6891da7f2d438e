import { StyleSheet, View } from 'react-native';
import { addStep, deleteStep, duplicateStep, getCurrentStep } from '../../models/play/stepEdits';
import { SPACING } from '../../styles/tokens';
import { Button, IconButton } from '../ui/Button';
import { computeEditorLayout, SIDE_PANEL_WIDTH_DP } from './boardLayout';
import { EditableBoard } from './EditableBoard';
import { SelectedItemPanel, SelectedStrokePanel } from './SelectionPanels';
import { StepNoteCard } from './StepNoteCard';
import { StepStrip } from './StepStrip';
import { ToolHint } from './ToolHint';
import { ToolPalette } from './ToolPalette';

/** The selection's controls take the space of the note and Preview, so the board never moves under a finger. */
function ContextPanel({ editor, tools, onPreview }) {
  const { tool, selectedItem, selectedStroke, isAwaitingLineEnd, selectElement } = tools;
  const clearSelection = () => selectElement(null);
  if (selectedItem) {
    const hint = isAwaitingLineEnd ? `Tap where the ${tool} ends.` : 'Tap the field to move it.';
    return <SelectedItemPanel editor={editor} item={selectedItem} hint={hint} onDeselect={clearSelection} />;
  }
  if (selectedStroke)
    return <SelectedStrokePanel editor={editor} stroke={selectedStroke} onDeselect={clearSelection} />;
  return (
    <>
      <StepNoteCard editor={editor} />
      <Button icon="play" label="Preview" onPress={onPreview} />
    </>
  );
}

/** The board and its controls, arranged to fit `size` without scrolling. */
export function BoardWorkspace({ editor, tools, size, onPreview }) {
  const { board, applyEdit } = editor;
  const { arrangement, boardWidth } = computeEditorLayout(board.field, size);
  const hasToolColumns = arrangement === 'toolColumns';
  const hasSidePanel = arrangement === 'sidePanel';
  const toolPalette = <ToolPalette activeTool={tools.tool} isVertical={hasToolColumns} onChoose={tools.chooseTool} />;

  function selectStep(stepIndex) {
    tools.selectElement(null);
    editor.selectStep(stepIndex);
  }

  return (
    <View style={[styles.workspace, hasSidePanel && styles.sideBySide]}>
      <View style={styles.stage}>
        <View>
          <EditableBoard editor={editor} tools={tools} width={boardWidth} />
          <ToolHint tool={tools.tool} step={getCurrentStep(board)} />
        </View>
        {hasToolColumns && toolPalette}
      </View>
      <View style={hasSidePanel ? styles.sidePanel : styles.bottomPanel}>
        {!hasToolColumns && toolPalette}
        <StepStrip stepCount={board.steps.length} stepIndex={board.stepIndex} onSelect={selectStep}>
          <IconButton icon="add" label="Add step" isOutlined onPress={() => applyEdit(addStep)} />
          <IconButton icon="duplicate" label="Duplicate step" isOutlined onPress={() => applyEdit(duplicateStep)} />
          <IconButton
            icon="delete"
            label="Delete step"
            isOutlined
            disabled={board.steps.length === 1}
            onPress={() => applyEdit(deleteStep)}
          />
        </StepStrip>
        <ContextPanel editor={editor} tools={tools} onPreview={onPreview} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: 'row', justifyContent: 'center' },
  stage: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.sm },
  bottomPanel: { flex: 1, gap: SPACING.sm, maxHeight: 420 },
  sidePanel: { width: SIDE_PANEL_WIDTH_DP, gap: SPACING.sm, maxHeight: 420 },
});
