// Each function maps an editor state, `{ board, history }`, to the next one. Undo and redo store the steps that they
// replace, so the opposite command also restores a change that was made in another editor.

const MAX_UNDO_COUNT = 100;

/** Both stacks hold edits, `{ before, after }`, which are the boards on either side of one gesture. */
export const EMPTY_HISTORY = { undoStack: [], redoStack: [] };

export function performEdit({ board, history }, editBoard) {
  const edit = { before: board, after: editBoard(board) };
  return {
    board: edit.after,
    history: { undoStack: [...history.undoStack, edit].slice(-MAX_UNDO_COUNT), redoStack: [] },
  };
}

export function undoEdit(state) {
  const { undoStack, redoStack } = state.history;
  if (undoStack.length === 0) return state;
  const { before, after } = undoStack.at(-1);
  const edit = { before, after: { ...after, steps: state.board.steps } };
  return { board: before, history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] } };
}

export function redoEdit(state) {
  const { undoStack, redoStack } = state.history;
  if (redoStack.length === 0) return state;
  const { before, after } = redoStack.at(-1);
  const edit = { before: { ...before, steps: state.board.steps }, after };
  return { board: after, history: { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) } };
}
