import { useRef, useState } from 'react';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { EMPTY_HISTORY, performEdit, redoEdit, undoEdit } from '../../models/play/editHistory';
import { FIELD_TYPES } from '../../models/play/fieldTypes';
import { getErrorMessage } from '../../services/getErrorMessage';
import { updatePlaySteps } from '../../services/playService';

const INITIAL_SESSION = { history: EMPTY_HISTORY, stepIndex: 0 };

/**
 * Edits the stored `play`, with undo and redo. `applyEdit(editBoard, ...args)` saves `editBoard(board, ...args)` and
 * resolves to whether it was accepted. Each change is computed inside its transaction from the stored steps, because
 * a second gesture can end before the first has rendered.
 */
export function useBoardHistory(play) {
  const context = useServiceContext();
  const { showAlert } = useDialogs();
  const [session, setSession] = useState(INITIAL_SESSION);
  const latestSessionRef = useRef(INITIAL_SESSION);

  const createBoard = (steps, stepIndex) => ({
    field: FIELD_TYPES[play.fieldType],
    steps,
    stepIndex: Math.min(stepIndex, steps.length - 1),
  });

  function updateSession(changes) {
    latestSessionRef.current = { ...latestSessionRef.current, ...changes };
    setSession(latestSessionRef.current);
  }

  // Not useAsyncAction, which would drop an edit made while the previous one is being written.
  async function commitChange(computeState) {
    const { stepIndex } = latestSessionRef.current;
    try {
      await updatePlaySteps(context, play.id, (steps) => {
        const { board, history } = computeState({
          board: createBoard(steps, stepIndex),
          history: latestSessionRef.current.history,
        });
        updateSession({ history, stepIndex: board.stepIndex });
        return board.steps;
      });
      return true;
    } catch (error) {
      showAlert({ title: 'That did not work', message: getErrorMessage(error) });
      return false;
    }
  }

  /** Returns an `onChange(text)` whose calls all edit the state from before the first, so they are one undo step. */
  function startTextEdit(editBoard) {
    let initialState = null;
    return (text) =>
      commitChange((state) => {
        if (!initialState) initialState = state;
        return performEdit(initialState, (board) => editBoard(board, text));
      });
  }

  return {
    board: createBoard(play.steps, session.stepIndex),
    applyEdit: (editBoard, ...args) =>
      commitChange((state) => performEdit(state, (board) => editBoard(board, ...args))),
    startTextEdit,
    selectStep: (stepIndex) => updateSession({ stepIndex }),
    canUndo: session.history.undoStack.length > 0,
    canRedo: session.history.redoStack.length > 0,
    undoLastEdit: () => commitChange(undoEdit),
    redoLastEdit: () => commitChange(redoEdit),
  };
}
