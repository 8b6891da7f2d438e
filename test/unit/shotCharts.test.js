import fc from 'fast-check';
import { drawShotChart, MAX_MARKER_COUNT } from '../../src/drawing/shots/shotChart';
import { SHOT_FIELD_SIZE, toChartPoint, toShotLocation } from '../../src/drawing/shots/shotField';
import { drawZoneChart } from '../../src/drawing/shots/zoneChart';
import { toStoredPoint } from '../../src/models/play/fieldTypes';
import { buildZoneTable, describeShotChart, listShotCharts } from '../../src/models/shots/shotTotals';
import { findShotZone, SHOT_AREAS } from '../../src/models/shots/shotZones';

const disciplineArbitrary = fc.constantFrom('boys', 'girls');
const coordinateArbitrary = fc.integer({ min: 0, max: 10000 }).map((value) => value / 10000);
const locationArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);

function getLocation(discipline, [deltaX, deltaY]) {
  const { field, goalPoint } = SHOT_AREAS[discipline];
  return toStoredPoint(field, [goalPoint[0] + deltaX, goalPoint[1] + deltaY]);
}

const createShot = (outcome, offset, discipline = 'boys') => ({
  outcome,
  discipline,
  location: getLocation(discipline, offset),
});

const SHOTS = [
  createShot('goal', [0, 4]),
  createShot('goal', [1, 4]),
  createShot('saved', [2, 4]),
  createShot('saved', [0, 15]),
];

const buildChart = (side) => listShotCharts({ side, locatedShots: SHOTS })[0];

const getCells = (chart, label) => buildZoneTable(chart).rows.find((row) => row.label === label).cells;

const listMarkerPositions = (shots) =>
  drawShotChart('boys', shots)
    .shapes.at(-1)
    .d.match(/M[^m]+/g);

describe('zones', () => {
  test.each([
    ['boys', [0, 0], 'Crease'],
    ['boys', [-4, -2], 'Crease'],
    ['boys', [0, 5.9], 'Crease'],
    ['boys', [0, 6.1], 'Slot'],
    ['boys', [0, 11.9], 'Slot'],
    ['boys', [0, 12.1], 'Top center'],
    ['boys', [-10, 4], 'Left wing'],
    ['boys', [8, -5], 'Right wing'],
    ['boys', [-9, 13], 'Top left'],
    ['boys', [9, 13], 'Top right'],
    ['girls', [0, 10.5], '8-meter'],
    ['girls', [0, 10.7], 'Top center'],
    ['girls', [7.5, 5], '8-meter'],
    ['girls', [7.7, 5], 'Right wing'],
  ])('on the %s field, offset %j from the goal is in %s', (discipline, offset, expectedLabel) => {
    expect(findShotZone(discipline, getLocation(discipline, offset)).label).toBe(expectedLabel);
  });

  test('every location is in a zone', () => {
    fc.assert(
      fc.property(disciplineArbitrary, locationArbitrary, (discipline, location) => {
        expect(findShotZone(discipline, location)).toBeDefined();
      }),
    );
  });

  test.each(['boys', 'girls'])('the location of each %s zone is in that zone', (discipline) => {
    const { zones } = SHOT_AREAS[discipline];
    expect(zones.map((zone) => findShotZone(discipline, zone.location))).toEqual(zones);
  });
});

describe('figures', () => {
  test('our percentage is goals per shot', () => {
    expect(getCells(buildChart('us'), 'Crease')).toEqual([2, 3, '67%', '75%']);
  });

  test('their percentage is saves per shot faced', () => {
    expect(getCells(buildChart('them'), 'Crease')).toEqual([1, 3, '33%', '75%']);
  });

  test('a zone with no shots has no percentage', () => {
    expect(getCells(buildChart('us'), 'Slot')).toEqual([0, 0, '—', '0%']);
  });

  test('the two fields get separate charts', () => {
    const charts = listShotCharts({ side: 'us', locatedShots: [...SHOTS, createShot('goal', [0, 8], 'girls')] });
    expect(charts).toMatchObject([
      { discipline: 'boys', totals: { shotCount: 4 } },
      { discipline: 'girls', totals: { shotCount: 1 } },
    ]);
  });

  test('the text alternative lists the zones that have shots', () => {
    expect(describeShotChart(buildChart('us'))).toBe('Crease: 2 goals on 3 shots. Top center: 0 goals on 1 shot.');
  });
});

describe('drawings', () => {
  test('a shot is drawn where it was tapped', () => {
    const pointArbitrary = fc.tuple(fc.integer({ min: 10, max: 350 }), fc.integer({ min: 10, max: 290 }));
    fc.assert(
      fc.property(disciplineArbitrary, pointArbitrary, (discipline, point) => {
        expect(toChartPoint(discipline, toShotLocation(discipline, point)).map(Math.round)).toEqual(point);
      }),
    );
  });

  test('every location is drawn inside the chart', () => {
    fc.assert(
      fc.property(disciplineArbitrary, locationArbitrary, (discipline, location) => {
        const [x, y] = toChartPoint(discipline, location);
        expect(Math.min(x, y, SHOT_FIELD_SIZE.width - x, SHOT_FIELD_SIZE.height - y)).toBeGreaterThan(0);
      }),
    );
  });

  test('each outcome has its own shape', () => {
    const getPath = (outcome) => drawShotChart('boys', [createShot(outcome, [0, 8])]).shapes.at(-1).d;
    expect(new Set(['goal', 'saved', 'missed'].map(getPath)).size).toBe(3);
  });

  test('shots with one location are drawn apart', () => {
    expect(new Set(listMarkerPositions(Array(5).fill(createShot('goal', [0, 8])))).size).toBe(5);
  });

  test('the marker count is limited', () => {
    const shots = Array(MAX_MARKER_COUNT + 1).fill(createShot('goal', [0, 8]));
    expect(listMarkerPositions(shots)).toHaveLength(MAX_MARKER_COUNT);
  });

  test('the zone chart labels each zone that has shots', () => {
    const texts = drawZoneChart(buildChart('us')).shapes.flatMap((shape) => shape.text ?? []);
    expect(texts).toEqual(['67%', '2/3', '0%', '0/1']);
  });
});
