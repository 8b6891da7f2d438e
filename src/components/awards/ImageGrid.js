import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';

/** Lays out one tile per name in `imageNames`. `renderTile(imageName, index)` fills it. */
export function ImageGrid({ imageNames, columnCount = 2, renderTile }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {imageNames.map((imageName, index) => (
        <View key={imageName} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <View style={styles.tile}>{renderTile(imageName, index)}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: palette.neutralSurface,
  },
}));
