// Writes assets/licenses.json, for the About screen, from the bundles that `npm run build:native` last exported.
const fs = require('node:fs');
const path = require('node:path');
const { findPackages, listBundleSources } = require('./bundleSources');
const { REPOSITORY_ROOT } = require('./runExpo');

const unwrapLines = (text) =>
  text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

function readLicenseText(directory) {
  const fileNames = fs.readdirSync(directory).filter((fileName) => /^licen[sc]e/i.test(fileName));
  return fileNames.map((fileName) => unwrapLines(fs.readFileSync(path.join(directory, fileName), 'utf8'))).join('\n\n');
}

function readLicense(directory) {
  const { license, homepage } = JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
  return { license, text: readLicenseText(directory) || `Used under the ${license} license. ${homepage ?? ''}`.trim() };
}

const directoriesByName = findPackages(['ios', 'android'].flatMap((platform) => listBundleSources('phone', platform)));
const entries = [
  ...[...directoriesByName.keys()].sort().map((name) => ({ id: name, ...readLicense(directoriesByName.get(name)) })),
  {
    id: 'Material Design Icons',
    license: 'Apache-2.0',
    text: readLicenseText(path.join(REPOSITORY_ROOT, 'assets/glyphs')),
  },
];
const texts = [];
const packages = entries.map(({ id, license, text }) => {
  if (!texts.includes(text)) texts.push(text);
  return { id, license, textIndex: texts.indexOf(text) };
});
fs.writeFileSync(
  path.join(REPOSITORY_ROOT, 'assets/licenses.json'),
  `${JSON.stringify({ packages, texts }, null, 2)}\n`,
);
