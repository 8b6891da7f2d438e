import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../components/awards/StoredImage';
import { ZoomableView } from '../../components/awards/ZoomableView';
import { ScreenFooter, ScreenFrame } from '../../components/layout/ScreenFrame';
import { IconButton } from '../../components/ui/Button';
import { Typography } from '../../components/ui/Typography';

export function AwardImagesScreen({ navigation, route }) {
  const { title, imageNames, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = imageNames.length - 1;
  const positionText = `${index + 1} of ${imageNames.length}`;
  const shiftIndex = (offset) => setIndex(Math.min(Math.max(index + offset, 0), lastIndex));

  return (
    <ScreenFrame title={title} onBack={navigation.goBack}>
      <ZoomableView key={index} onSwipe={shiftIndex}>
        <StoredImage
          imageName={imageNames[index]}
          accessible
          aria-label={`${title}, image ${positionText}`}
          resizeMode="contain"
          // Android would otherwise decode the file at the view's size, which blurs when zoomed.
          resizeMethod="none"
        />
      </ZoomableView>
      {lastIndex > 0 && (
        <ScreenFooter>
          <View style={styles.pager}>
            <IconButton
              icon="back"
              label="Previous image"
              isOutlined
              disabled={index === 0}
              onPress={() => shiftIndex(-1)}
            />
            <Typography variant="bodyBold" aria-live="polite">
              {positionText}
            </Typography>
            <IconButton
              icon="forward"
              label="Next image"
              isOutlined
              disabled={index === lastIndex}
              onPress={() => shiftIndex(1)}
            />
          </View>
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
