import fs from 'node:fs';
import path from 'node:path';

/** Lists the paths of the files in `subdirectory` of LACROSSE_DATA. A missing subdirectory has none. */
export function listRealFiles(subdirectory) {
  const dataDirectory = process.env.LACROSSE_DATA;
  if (!dataDirectory || !fs.existsSync(dataDirectory)) {
    throw new Error(`LACROSSE_DATA must name the directory of real data, but is ${dataDirectory}`);
  }
  const directory = path.join(dataDirectory, subdirectory);
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory)
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/** Returns `[fileName, parsedContent]` for each JSON file in `subdirectory`. */
export function readRealJsonFiles(subdirectory) {
  return listRealFiles(subdirectory)
    .filter((filePath) => filePath.endsWith('.json'))
    .map((filePath) => [path.basename(filePath), JSON.parse(fs.readFileSync(filePath, 'utf8'))]);
}

/** Defines one Jest test per `[name, data]` case, or one skipped test if there are no cases. */
export function defineRealTests(cases, title, runTest) {
  if (cases.length === 0) test.skip(`no files: ${title}`, runTest);
  for (const [name, data] of cases) test(`${name} ${title}`, () => runTest(data));
}
