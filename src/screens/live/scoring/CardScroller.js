import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Glyph } from '../../../components/ui/Glyph';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS } from '../../../styles/tokens';

/** Scrolls the cards that do not fit. An arrow points to them, because whole rows that fill the view look complete. */
export function CardScroller({ children }) {
  const styles = useStyles();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const overflowHeight = contentHeight - viewHeight;

  return (
    <View style={styles.container}>
      <ScrollView
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.y >= overflowHeight - 1)}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {overflowHeight > 1 && (
        <View
          role="img"
          aria-label={isAtEnd ? 'More players above' : 'More players below'}
          style={[styles.arrow, isAtEnd ? styles.topArrow : styles.bottomArrow]}
        >
          <Glyph name={isAtEnd ? 'collapse' : 'expand'} size={18} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  arrow: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
    pointerEvents: 'none',
  },
  topArrow: { top: -9 },
  bottomArrow: { bottom: -9 },
}));
