import { Image, StyleSheet, View } from 'react-native';
import { useImageUri } from '../../hooks/queries/useImageUri';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS } from '../../styles/tokens';
import { Typography } from './Typography';

function Monogram({ text }) {
  return (
    <Typography variant="number" color="info" allowFontScaling={false}>
      {text}
    </Typography>
  );
}

function AvatarImage({ imageName, text }) {
  const uri = useImageUri(imageName);
  // Logos are stored as PNG, and must not be cropped.
  const resizeMode = imageName.endsWith('.png') ? 'contain' : 'cover';
  return uri ? (
    <Image source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
  ) : (
    <Monogram text={text} />
  );
}

/** Shows the stored image `imageName`, or else `text` (initials or a jersey number). */
export function Avatar({ text, imageName, size = 44 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {imageName ? <AvatarImage imageName={imageName} text={text} /> : <Monogram text={text} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: palette.infoSurface,
  },
}));
