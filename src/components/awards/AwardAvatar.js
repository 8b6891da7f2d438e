import { View } from 'react-native';
import { useImageUri } from '../../hooks/queries/useImageUri';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS } from '../../styles/tokens';
import { Avatar } from '../ui/Avatar';
import { Glyph } from '../ui/Glyph';

export function TrophyAvatar({ size = 44 }) {
  const styles = useStyles();
  return (
    <View style={[styles.trophy, { width: size, height: size }]}>
      <Glyph name="award" size={size * 0.55} color="warning" />
    </View>
  );
}

function CoverAvatar({ imageName }) {
  const isMissing = useImageUri(imageName) === null;
  return isMissing ? <TrophyAvatar /> : <Avatar imageName={imageName} />;
}

/** Shows the award's first image, or else a trophy. */
export function AwardAvatar({ award }) {
  const [imageName] = award.imageUris;
  return imageName ? <CoverAvatar imageName={imageName} /> : <TrophyAvatar />;
}

const useStyles = createThemedStyles((palette) => ({
  trophy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.warningSurface,
  },
}));
