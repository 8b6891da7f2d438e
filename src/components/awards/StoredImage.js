import { Image, StyleSheet, View } from 'react-native';
import { useImageUri } from '../../hooks/queries/useImageUri';
import { SPACING } from '../../styles/tokens';
import { Glyph } from '../ui/Glyph';
import { Typography } from '../ui/Typography';

/** Fills its parent with the stored image `imageName`, or says that the file is missing. */
export function StoredImage({ imageName, ...imageProps }) {
  const uri = useImageUri(imageName);
  if (uri === undefined) return null;
  if (uri !== null) return <Image source={{ uri }} style={StyleSheet.absoluteFill} {...imageProps} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.missing]}>
      <Glyph name="image" size={28} color="muted" />
      <Typography variant="small" color="muted" isCentered>
        Image not on this device
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ missing: { alignItems: 'center', justifyContent: 'center', padding: SPACING.sm } });
