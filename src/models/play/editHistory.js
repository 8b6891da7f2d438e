const MAX_UNDO_COUNT = 100;

/** Both stacks hold edits, `{ before, after }`, which are the boards on either side of one gesture. */
export const EMPTY_HISTORY = { undoStack: [], redoStack: [] };

export const recordEdit = ({ undoStack }, edit) => ({
  undoStack: [...undoStack, edit].slice(-MAX_UNDO_COUNT),
  redoStack: [],
});

// The play may have changed in another editor since an edit was recorded. Both functions below therefore keep
// `currentSteps` in the edit, so that the opposite command always restores what was on screen.

/** Returns `{ history, board }`. */
export function undoEdit({ undoStack, redoStack }, currentSteps) {
  const { before, after } = undoStack.at(-1);
  const edit = { before, after: { ...after, steps: currentSteps } };
  return { board: edit.before, history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] } };
}

/** Returns `{ history, board }`. */
export function redoEdit({ undoStack, redoStack }, currentSteps) {
  const { before, after } = redoStack.at(-1);
  const edit = { before: { ...before, steps: currentSteps }, after };
  return { board: edit.after, history: { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) } };
}
