import { fitShotField, toChartPoint } from '../../../src/drawing/shots/shotField';
import { SHOT_AREAS } from '../../../src/models/shots/shotZones';
import { getButton } from './app';

export const getField = (page) => getButton(page, 'Field');

export const getShotChart = (page) => page.getByRole('img', { name: /^Shot chart\. / });

export const getZoneLocation = (zoneLabel, discipline = 'boys') =>
  SHOT_AREAS[discipline].zones.find((zone) => zone.label === zoneLabel).location;

/** Taps the field in the middle of the zone `zoneLabel`. */
export async function tapField(page, zoneLabel, discipline = 'boys') {
  const { scale, offset } = fitShotField(await getField(page).boundingBox());
  const [x, y] = toChartPoint(discipline, getZoneLocation(zoneLabel, discipline));
  await getField(page).click({ position: { x: offset[0] + x * scale, y: offset[1] + y * scale } });
}
