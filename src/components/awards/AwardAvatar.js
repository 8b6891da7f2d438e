import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS } from '../../styles/tokens';
import { Avatar } from '../ui/Avatar';
import { Glyph } from '../ui/Glyph';

/** Shows the stored image `imageName`, or else a trophy. */
export function AwardAvatar({ imageName, size = 44 }) {
  const styles = useStyles();
  if (imageName) return <Avatar imageName={imageName} size={size} />;
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      <Glyph name="award" size={size * 0.55} color="warning" />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.warningSurface,
  },
}));
