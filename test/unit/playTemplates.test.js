import {
  findCarrier,
  getItemPoint,
  getStrokePath,
  isAthlete,
  isBall,
  isThrowKind,
} from '../../src/models/play/boardElements';
import { FIELD_TYPES, GOAL_LINE_DISTANCES } from '../../src/models/play/fieldTypes';
import { getDistance, getDistanceToPath } from '../../src/models/play/geometry';
import { listItemsAtStepEnd, traceStepMotion } from '../../src/models/play/stepMotion';
import { buildTemplateSteps } from '../../src/models/play/templates/buildTemplateSteps';
import { PLAY_TEMPLATES } from '../../src/models/play/templates/playTemplates';

/** Players, opponents and goalkeepers. */
const EXPECTED_COUNTS = {
  'mens-2-3-1': [6, 6, 1],
  'mens-1-4-1': [6, 6, 1],
  'mens-3-3-man-up': [6, 5, 1],
  'mens-man-down': [5, 6, 1],
  'mens-clear': [9, 9, 2],
  'mens-ride': [9, 9, 2],
  'mens-fast-break': [4, 3, 1],
  'womens-settled': [7, 7, 1],
  'womens-free-position': [7, 7, 1],
  'womens-backer-zone': [7, 7, 1],
  'womens-draw': [11, 11, 2],
  'womens-clear': [11, 11, 2],
};
const CREASE_RADII = { boys: 3, girls: 2.6 };
const OFFSIDE_RULES = { boys: { zoneLength: 55, maxCount: 6 }, girls: { zoneLength: 36, maxCount: 7 } };

const filterByKind = (items, kind) => items.filter((item) => item.kind === kind);

test('the catalogue holds the twelve templates', () => {
  expect(PLAY_TEMPLATES.map(({ id }) => id)).toEqual(Object.keys(EXPECTED_COUNTS));
});

describe.each(PLAY_TEMPLATES)('$name', (template) => {
  const field = FIELD_TYPES[template.fieldType];
  const steps = buildTemplateSteps(template);
  const formations = [...steps.map((step) => step.items), listItemsAtStepEnd(field, steps.at(-1))];
  const getPoint = (item) => getItemPoint(field, item);

  test('has three or more steps with notes', () => {
    expect(steps.filter((step) => step.note !== '').length).toBeGreaterThanOrEqual(Math.max(3, steps.length));
  });

  test('has the right numbers in every step', () => {
    for (const items of formations) {
      expect(['player', 'opponent', 'goalkeeper'].map((kind) => filterByKind(items, kind).length)).toEqual(
        EXPECTED_COUNTS[template.id],
      );
    }
  });

  test('keeps both teams onside', () => {
    const { zoneLength, maxCount } = OFFSIDE_RULES[field.discipline];
    for (const team of formations.flatMap((items) => [
      filterByKind(items, 'player'),
      filterByKind(items, 'opponent'),
    ])) {
      expect(team.filter((item) => getPoint(item)[1] < zoneLength).length).toBeLessThanOrEqual(maxCount);
      expect(team.filter((item) => getPoint(item)[1] > 110 - zoneLength).length).toBeLessThanOrEqual(maxCount);
    }
  });

  test('keeps field players out of the crease', () => {
    const goalPoint = [30, GOAL_LINE_DISTANCES[field.discipline]];
    const violations = steps
      .flatMap((step) => [...traceStepMotion(field, step)])
      .filter(([id]) => id in template.players || id in template.opponents)
      .filter(([, { during }]) => getDistanceToPath(goalPoint, during) <= CREASE_RADII[field.discipline]);
    expect(violations).toEqual([]);
  });

  test('has no overlapping markers', () => {
    const overlappingIds = formations
      .map((items) => items.filter(isAthlete))
      .flatMap((athletes) =>
        athletes.filter((left) =>
          athletes.some(
            (right) => left !== right && getDistance(getPoint(left), getPoint(right)) < field.markerRadius * 1.8,
          ),
        ),
      )
      .map(({ id }) => id);
    expect(overlappingIds).toEqual([]);
  });

  test('throws no pass or shot through a stationary field player', () => {
    const blockerIds = steps.flatMap(({ items, strokes }, index) => {
      const paths = strokes.filter(({ kind }) => isThrowKind(kind)).map((stroke) => getStrokePath(field, stroke));
      const isBlocking = (point) =>
        paths.some(
          (path) => getDistanceToPath(point, path) < 1.5 && path.every((end) => getDistance(end, point) > 0.1),
        );
      return items
        .filter(
          (item) =>
            ['player', 'opponent'].includes(item.kind) &&
            !template.steps[index].runs?.[item.id] &&
            isBlocking(getPoint(item)),
        )
        .map(({ id }) => `${id} in step ${index + 1}`);
    });
    expect(blockerIds).toEqual([]);
  });

  test('starts each step with the ball at the last receiver', () => {
    let expectedId = template.ballCarrier;
    steps.forEach(({ items }, index) => {
      expect(findCarrier(field, items, items.find(isBall)).id).toBe(expectedId);
      const { passesBefore, passesAfter } = template.steps[index];
      expectedId = (passesAfter ?? passesBefore)?.at(-1) ?? expectedId;
    });
  });
});
