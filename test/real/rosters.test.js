import fs from 'node:fs';
import path from 'node:path';
import { listPlayerFields, readRosterBytes } from '../support/rosterFiles';
import { defineRealTests, listRealFiles } from './support/realData';

const ROSTER_EXTENSION = /\.(csv|tsv|txt)$/i;

const cases = listRealFiles('rosters')
  .filter((filePath) => ROSTER_EXTENSION.test(filePath))
  .map((filePath) => [path.basename(filePath), filePath]);

defineRealTests(cases, 'reads as expected', async (filePath) => {
  const expected = JSON.parse(fs.readFileSync(filePath.replace(ROSTER_EXTENSION, '.json'), 'utf8'));
  const rosterPromise = readRosterBytes(fs.readFileSync(filePath));
  if (expected.refusalMentions) {
    await expect(rosterPromise).rejects.toMatchObject({
      name: 'ValidationError',
      message: expect.stringContaining(expected.refusalMentions),
    });
    return;
  }
  const players = listPlayerFields(await rosterPromise).map(({ firstName, lastName, jerseyText, position }) => ({
    firstName,
    lastName,
    jersey: jerseyText || null,
    position,
  }));
  expect(players).toEqual(expected.players);
});
