const MAX_UNDO_COUNT = 100;

/** Both stacks hold edits, `{ before, after }`, which are the boards on either side of one gesture. */
export const EMPTY_HISTORY = { undoStack: [], redoStack: [] };

/** An edit that starts from the same steps as the previous edit replaces it, so a typed text is one undo step. */
export function recordEdit({ undoStack }, edit) {
  const earlierEdits = undoStack.at(-1)?.before.steps === edit.before.steps ? undoStack.slice(0, -1) : undoStack;
  return { undoStack: [...earlierEdits, edit].slice(-MAX_UNDO_COUNT), redoStack: [] };
}

/** Returns `{ history, board }`. */
export function undoEdit({ undoStack, redoStack }) {
  const edit = undoStack.at(-1);
  return { board: edit.before, history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] } };
}

/** Returns `{ history, board }`. */
export function redoEdit({ undoStack, redoStack }) {
  const edit = redoStack.at(-1);
  return { board: edit.after, history: { undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) } };
}
