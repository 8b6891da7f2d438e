import codePoints from '../../assets/glyphs/codePoints.json';
import iconNames from '../../assets/glyphs/iconNames.json';

const codePointsByIconName = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');

test('scripts/buildGlyphFont.js has been run since iconNames.json changed', () => {
  const expectedEntries = Object.entries(iconNames).map(([name, iconName]) => [name, codePointsByIconName[iconName]]);
  expect(Object.entries(codePoints)).toEqual(expectedEntries);
});
