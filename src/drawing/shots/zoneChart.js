import { FONT_FAMILY } from '../../config/fontFamilies';
import { SHOT_AREAS } from '../../models/shots/shotZones';
import { SCREEN_BOARD_COLORS } from '../boardColors';
import { drawShotField, toChartPoint } from './shotField';

const MAX_ZONE_OPACITY = 0.42;
const LABEL_SIZE = { width: 64, height: 38 };

function buildZoneLabel(discipline, zone, { title, caption }) {
  const [x, y] = toChartPoint(discipline, zone.location);
  const textStyle = { type: 'text', x, textAnchor: 'middle', fill: SCREEN_BOARD_COLORS.stroke };
  const corner = { x: x - LABEL_SIZE.width / 2, y: y - LABEL_SIZE.height / 2 };
  return [
    { type: 'rect', ...corner, ...LABEL_SIZE, rx: 9, fill: SCREEN_BOARD_COLORS.outline, fillOpacity: 0.88 },
    { ...textStyle, text: title, y: y + 1, fontSize: 19, fontFamily: FONT_FAMILY.numeric },
    { ...textStyle, text: caption, y: y + 14, fontSize: 12, fontFamily: FONT_FAMILY.regular },
  ];
}

/** Draws each zone's percentage for a chart of listShotCharts. The more shots a zone has, the lighter it is. */
export function drawZoneChart({ discipline, zoneTotals }) {
  const usedZones = zoneTotals.filter(({ shotCount }) => shotCount > 0);
  const maxShotCount = Math.max(...usedZones.map(({ shotCount }) => shotCount));
  const labels = usedZones.flatMap(({ zone, percentText, successCount, shotCount }) =>
    buildZoneLabel(discipline, zone, { title: percentText, caption: `${successCount}/${shotCount}` }),
  );
  const opacities = usedZones.map(({ zone, shotCount }) => [zone.key, (MAX_ZONE_OPACITY * shotCount) / maxShotCount]);
  return drawShotField(discipline, labels, Object.fromEntries(opacities));
}

/** Draws the named zones with no figures. */
export function drawZonePreview(discipline) {
  const labels = SHOT_AREAS[discipline].zones.flatMap((zone) =>
    buildZoneLabel(discipline, zone, { title: '%', caption: zone.label }),
  );
  return drawShotField(discipline, labels);
}
