import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_DP } from '../../styles/tokens';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Typography } from '../ui/Typography';

const TILE_GAP_DP = 4;

/** Numbered steps that scroll sideways, followed by `children`. */
export function StepStrip({ stepCount, stepIndex, onSelect, children }) {
  const scrollViewRef = useRef(null);
  const scrollOffset = Math.max(0, stepIndex - 2) * (TOUCH_TARGET_DP + TILE_GAP_DP);
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false })}
      >
        <View role="radiogroup" aria-label="Steps" style={styles.row}>
          {Array.from({ length: stepCount }, (_, index) => (
            <ChoiceTile
              key={index}
              label={`Step ${index + 1}`}
              isSelected={index === stepIndex}
              onPress={() => onSelect(index)}
            >
              <Typography variant="number" color={index === stepIndex ? 'onPrimary' : 'text'}>
                {index + 1}
              </Typography>
            </ChoiceTile>
          ))}
        </View>
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: TILE_GAP_DP }, scrollView: { flex: 1 } });
