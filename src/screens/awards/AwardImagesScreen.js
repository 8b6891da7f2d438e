import { useState } from 'react';
import { StoredImage } from '../../components/awards/StoredImage';
import { ZoomableView } from '../../components/awards/ZoomableView';
import { ScreenFooter, ScreenFrame } from '../../components/layout/ScreenFrame';
import { Pager } from '../../components/ui/Pager';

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
          <Pager
            text={positionText}
            index={index}
            count={imageNames.length}
            previousLabel="Previous image"
            nextLabel="Next image"
            onChange={setIndex}
          />
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}
