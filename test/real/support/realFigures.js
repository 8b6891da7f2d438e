import { FIGURES } from '../../../src/models/figures';

const FIGURES_BY_PUBLISHED_NAME = {
  ...FIGURES,
  shotPct: FIGURES.shootingPct,
  seconds: FIGURES.timeInGoal,
  faceoffsTaken: { getValue: (totals) => FIGURES.faceoffPct.getFraction(totals)[1] },
};

// A ratio published to three decimals is within half of its last digit of the exact value.
const RATIO_TOLERANCE = 0.0005 + 1e-9;

/** Lists `{ subject, name, actual, expected }` for each of `names` whose value in `totals` differs from `published`. */
export function listMismatches(subject, totals, published, names) {
  return names.flatMap((name) => {
    const expected = published[name] ?? null;
    const figure = FIGURES_BY_PUBLISHED_NAME[name];
    const fraction = figure?.getFraction?.(totals);
    if (expected === null || fraction?.every((term) => term === 0)) return [];
    const actual = figure ? figure.getValue(totals) : totals[name];
    const isMatch = typeof actual === 'number' && Math.abs(actual - expected) <= (fraction ? RATIO_TOLERANCE : 0);
    return isMatch ? [] : [{ subject, name, actual, expected }];
  });
}

/** Lists the figures of `published` to compare: those in the file's `agrees`, if it has one, less `ignoredNames`. */
export const listComparedNames = (realFile, published, ignoredNames) =>
  (realFile.agrees ?? Object.keys(published)).filter((name) => !['fouls', ...ignoredNames].includes(name));
