import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SCREEN_BOARD_COLORS } from '../../drawing/boardColors';
import { DRAWING_SCALE, FIELD_MARGIN } from '../../drawing/fieldDrawing';
import { buildMarkerDrawing } from '../../drawing/markerShapes';
import { buildBackgroundDrawing } from '../../drawing/stepDrawing';
import { describeStrokes, formatItemName } from '../../models/play/play';
import { Drawing } from '../ui/Drawing';

/** Screen dp per field unit, on a board of `boardWidth` dp. */
export const getDpPerUnit = (field, boardWidth) => boardWidth / (field.width + 2 * FIELD_MARGIN);

/** The animated style that centres a Marker on `point`, which is in field units. */
export function getMarkerStyle(point, dpPerUnit) {
  'worklet';
  return {
    transform: [
      { translateX: (point[0] + FIELD_MARGIN) * dpPerUnit },
      { translateY: (point[1] + FIELD_MARGIN) * dpPerUnit },
    ],
  };
}

/** An item as a view of its own, so that moving it is a transform and redraws no SVG. */
export function Marker({ field, item, dpPerUnit, animatedStyle }) {
  const drawing = buildMarkerDrawing(field, item, SCREEN_BOARD_COLORS);
  const [width, height] = [drawing.width, drawing.height].map((length) => (length / DRAWING_SCALE) * dpPerUnit);
  return (
    <Animated.View style={[styles.marker, { width, left: -width / 2, top: -height / 2 }, animatedStyle]}>
      <Drawing drawing={drawing} label={formatItemName(item)} />
    </Animated.View>
  );
}

/** The field and strokes of `step`, with `children` (its markers) on top. */
export function BoardSurface({ field, step, width, children }) {
  return (
    <View style={[styles.surface, { width }]}>
      <Drawing drawing={buildBackgroundDrawing(field, step)} label={`${field.label} with ${describeStrokes(step)}`} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  marker: { position: 'absolute', pointerEvents: 'none' },
});
