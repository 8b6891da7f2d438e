export const SCREEN_BOARD_COLORS = {
  turf: '#166534',
  marking: '#a7d3b6',
  stroke: '#ffffff',
  shot: '#fdba74',
  freehand: '#fde047',
  selection: '#7dd3fc',
  player: '#2563eb',
  playerEdge: '#ffffff',
  onPlayer: '#ffffff',
  opponent: '#ffffff',
  opponentEdge: '#b91c1c',
  goalkeeper: '#fde68a',
  ball: '#f97316',
  cone: '#fbbf24',
  outline: '#111827',
};

/** Dark lines on a pale field, which photocopies well and leaves room for a pen. */
export const PRINT_BOARD_COLORS = {
  ...SCREEN_BOARD_COLORS,
  turf: '#f3faf5',
  marking: '#7c9a87',
  stroke: '#111827',
  shot: '#c2410c',
  freehand: '#7e22ce',
  playerEdge: '#1e3a8a',
};
