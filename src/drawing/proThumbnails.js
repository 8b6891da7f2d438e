// Miniatures of what Pro adds. They show paper and turf, so their colors are the same in light and dark.

const WIDTH = 88;
const HEIGHT = 114;
const COLORS = {
  paper: '#ffffff',
  rule: '#cbd5e1',
  tint: '#dbeafe',
  navy: '#0f172a',
  blue: '#2563eb',
  orange: '#f97316',
  turf: '#166534',
};

const drawRect = (x, y, width, height, fill, rx = 1.5) => ({ type: 'rect', x, y, width, height, fill, rx });

const drawDisc = (cx, cy, r, fill) => ({ type: 'circle', cx, cy, r, fill });

const drawRing = (cx, cy, r, stroke, strokeWidth) => ({ ...drawDisc(cx, cy, r, 'none'), stroke, strokeWidth });

function createThumbnail(fill, shapes) {
  const background = { ...drawRect(0.5, 0.5, WIDTH - 1, HEIGHT - 1, fill, 6), stroke: COLORS.rule };
  return { width: WIDTH, height: HEIGHT, shapes: [background, ...shapes] };
}

export const RECRUITING_SHEET_THUMBNAIL = createThumbnail(COLORS.paper, [
  drawRect(6, 6, 76, 27, COLORS.navy, 4),
  drawRect(10, 10, 19, 19, COLORS.blue, 3),
  drawDisc(19.5, 17, 3.5, COLORS.paper),
  { type: 'path', d: 'M13 29a6.5 6.5 0 0 1 13 0z', fill: COLORS.paper },
  drawRect(34, 14, 36, 5, COLORS.paper),
  drawRect(34, 22, 22, 3, COLORS.orange),
  ...[6, 25.5, 45, 64.5].map((x) => drawRect(x, 37, 17.5, 12, COLORS.tint, 2)),
  ...[55, 61, 67].map((y) => drawRect(6, y, 76, 2.5, COLORS.rule)),
  ...[9, 15, 12, 20, 17, 25, 22, 30].map((height, index) =>
    drawRect(7 + index * 9.7, 107 - height, 6, height, COLORS.blue),
  ),
]);

export const SEASON_BOOK_THUMBNAIL = createThumbnail(COLORS.navy, [
  drawRect(7, 1, 1.5, HEIGHT - 2, COLORS.blue, 0),
  drawRing(54, 32, 19, COLORS.blue, 7),
  drawDisc(54, 32, 9, COLORS.orange),
  drawRect(16, 65, 18, 3, COLORS.orange),
  drawRect(16, 72, 56, 7, COLORS.paper),
  drawRect(16, 82, 36, 7, COLORS.paper),
  ...[16, 38, 60].map((x) => drawRect(x, 100, 17, 4, COLORS.rule)),
]);

const GOAL_POINTS = [
  { x: 31, y: 45 },
  { x: 46, y: 50 },
  { x: 58, y: 42 },
  { x: 39, y: 62 },
  { x: 55, y: 67 },
];

const MISS_POINTS = [
  { x: 19, y: 60 },
  { x: 69, y: 58 },
  { x: 28, y: 78 },
  { x: 47, y: 82 },
  { x: 65, y: 79 },
];

export const SHOT_CHART_THUMBNAIL = createThumbnail(COLORS.turf, [
  { type: 'path', d: 'M9 8h70v88h-70zM39 27h10', fill: 'none', stroke: COLORS.paper, strokeWidth: 1.2 },
  drawRing(44, 27, 9, COLORS.paper, 1.2),
  ...GOAL_POINTS.map(({ x, y }) => drawDisc(x, y, 3.6, COLORS.orange)),
  ...MISS_POINTS.map(({ x, y }) => drawRing(x, y, 2.8, COLORS.paper, 1.4)),
]);
