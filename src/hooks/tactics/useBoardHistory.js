import { useState } from 'react';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { EMPTY_HISTORY, recordEdit, redoEdit, undoEdit } from '../../models/play/editHistory';
import { FIELD_TYPES } from '../../models/play/fieldTypes';
import { getErrorMessage } from '../../services/getErrorMessage';
import { savePlaySteps } from '../../services/playService';

/**
 * Edits the stored `play`, with undo and redo. `applyEdit(editBoard, ...args)` saves `editBoard(board, ...args)`. The
 * store is the only copy of the steps, so the board cannot show an edit that was not saved or queued for saving.
 */
export function useBoardHistory(play) {
  const context = useServiceContext();
  const { showAlert } = useDialogs();
  const [history, setHistory] = useState(EMPTY_HISTORY);
  const [requestedStepIndex, setRequestedStepIndex] = useState(0);
  const board = {
    field: FIELD_TYPES[play.fieldType],
    steps: play.steps,
    stepIndex: Math.min(requestedStepIndex, play.steps.length - 1),
  };

  // Not useAsyncAction, which would drop an edit made while the previous one is being written.
  async function commitChange(computeChange) {
    try {
      const change = computeChange();
      setHistory(change.history);
      setRequestedStepIndex(change.board.stepIndex);
      await savePlaySteps(context, play.id, change.board.steps);
      return true;
    } catch (error) {
      showAlert({ title: 'That did not work', message: getErrorMessage(error) });
      return false;
    }
  }

  /** Resolves to whether the edit was accepted. */
  function applyEdit(editBoard, ...args) {
    return commitChange(() => {
      const after = editBoard(board, ...args);
      return { board: after, history: recordEdit(history, { before: board, after }) };
    });
  }

  /**
   * Returns an `onChange(text)` for a dialog to keep. It closes over this render's board and history, so each keystroke
   * replaces the previous one and the whole text is one undo step.
   */
  const startTextEdit = (editBoard) => (text) => applyEdit(editBoard, text);

  return {
    board,
    applyEdit,
    startTextEdit,
    selectStep: setRequestedStepIndex,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    undoLastEdit: () => commitChange(() => undoEdit(history, play.steps)),
    redoLastEdit: () => commitChange(() => redoEdit(history, play.steps)),
  };
}
