import { getDrawingSize } from '../../drawing/fieldDrawing';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';

export const CONTROL_GAP_DP = 6;
export const TOOL_HEIGHT_DP = 50;
export const TOOL_COLUMNS_WIDTH_DP = 136;
export const SIDE_PANEL_WIDTH_DP = 360;

const TOOL_ROWS_HEIGHT_DP = 2 * TOOL_HEIGHT_DP + CONTROL_GAP_DP;
const TOOL_COLUMNS_HEIGHT_DP = 5 * TOOL_HEIGHT_DP + 4 * CONTROL_GAP_DP;
const NOTE_MIN_HEIGHT_DP = 80;
const STEP_PANEL_HEIGHT_DP = 2 * TOUCH_TARGET_DP + NOTE_MIN_HEIGHT_DP + 3 * SPACING.sm;
const MIN_BOARD_WIDTH_DP = 120;

/** Returns the width of the largest board for `field` that fits in `width` by `height`. */
export function fitBoardWidth(field, width, height) {
  const size = getDrawingSize(field);
  return Math.max(MIN_BOARD_WIDTH_DP, Math.floor(Math.min(width, (height * size.width) / size.height)));
}

/**
 * Returns `{ arrangement, boardWidth }` for whichever arrangement leaves the largest board: all controls below it
 * ('stacked'), the tools beside it ('toolColumns'), or all controls beside it ('sidePanel').
 */
export function computeEditorLayout(field, { width, height }) {
  const stageHeight = height - STEP_PANEL_HEIGHT_DP;
  const layouts = [
    { arrangement: 'stacked', boardWidth: fitBoardWidth(field, width, stageHeight - TOOL_ROWS_HEIGHT_DP - SPACING.sm) },
    stageHeight >= TOOL_COLUMNS_HEIGHT_DP && {
      arrangement: 'toolColumns',
      boardWidth: fitBoardWidth(field, width - TOOL_COLUMNS_WIDTH_DP - SPACING.sm, stageHeight),
    },
    { arrangement: 'sidePanel', boardWidth: fitBoardWidth(field, width - SIDE_PANEL_WIDTH_DP - SPACING.sm, height) },
  ];
  return layouts.filter(Boolean).reduce((best, layout) => (layout.boardWidth > best.boardWidth ? layout : best));
}
