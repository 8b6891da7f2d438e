import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawShotChart } from '../../drawing/shots/shotChart';
import { fitShotField, toShotLocation } from '../../drawing/shots/shotField';
import { Drawing } from '../ui/Drawing';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * Fills `bounds` with the shooting area and the field around it. A tap calls `onPick(location)`. A screen reader's
 * activation has no position, so it calls `onActivate` instead.
 */
export function TappableField({ discipline, outcome, location, bounds, disabled, onPick, onActivate }) {
  const [pressedLocation, setPressedLocation] = useState(null);
  const { scale, offset } = fitShotField(bounds);
  const markerLocation = pressedLocation ?? location;
  const { shapes } = drawShotChart(discipline, markerLocation ? [{ outcome, location: markerLocation }] : []);
  const fittedShape = { type: 'g', transform: `translate(${offset.join(' ')}) scale(${scale})`, children: shapes };

  // The position is read at the start of the touch: later, Android reports it relative to the view under the finger.
  function handleGrant({ nativeEvent: { locationX, locationY } }) {
    setPressedLocation(toShotLocation(discipline, [(locationX - offset[0]) / scale, (locationY - offset[1]) / scale]));
  }

  return (
    <View
      accessible
      role="button"
      aria-label="Field"
      aria-disabled={disabled}
      accessibilityHint="Lists the zones"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={handleGrant}
      onResponderRelease={() => pressedLocation && onPick(pressedLocation)}
      onResponderTerminate={() => setPressedLocation(null)}
      style={styles.field}
    >
      <Drawing drawing={{ ...bounds, shapes: [fittedShape] }} />
    </View>
  );
}

// With box-only this view is always the touch target, so locationX and locationY are relative to it.
const styles = StyleSheet.create({ field: { pointerEvents: 'box-only' } });
