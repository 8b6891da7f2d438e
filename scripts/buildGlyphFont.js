// Writes the icon font and its code points for the Material Design Icons named in assets/glyphs/iconNames.json.
// The full font and its map are 1.5 MB, which every start would otherwise load.
const fs = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const iconNames = require('../assets/glyphs/iconNames.json');

const VENDOR_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/glyphs');

const codePointsByIconName = require(`${VENDOR_PATH}/glyphmaps/MaterialCommunityIcons.json`);

function getCodePoint(iconName) {
  if (!codePointsByIconName[iconName]) throw new RangeError(`Unknown icon: iconName=${iconName}`);
  return codePointsByIconName[iconName];
}

async function buildGlyphFont() {
  const codePoints = Object.fromEntries(
    Object.entries(iconNames).map(([glyphName, iconName]) => [glyphName, getCodePoint(iconName)]),
  );
  const fullFont = fs.readFileSync(require.resolve(`${VENDOR_PATH}/Fonts/MaterialCommunityIcons.ttf`));
  const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(codePoints)));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'glyphs.ttf'), font);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'codePoints.json'), `${JSON.stringify(codePoints, null, 2)}\n`);
}

buildGlyphFont();
