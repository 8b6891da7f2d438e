import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Polygon, Polyline, Rect, Text } from 'react-native-svg';

const SHAPE_COMPONENTS = {
  circle: Circle,
  g: G,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
  text: Text,
};

/** Renders plain `shapes` inside an Svg. */
export function Shapes({ shapes }) {
  return shapes.map(({ type, text, children, ...attributes }, index) => {
    const Shape = SHAPE_COMPONENTS[type];
    return (
      <Shape key={index} {...attributes}>
        {children ? <Shapes shapes={children} /> : text}
      </Shape>
    );
  });
}

/** Renders a drawing (see docs/architecture.md) at the available width. Without `label` it is decorative. */
export function Drawing({ drawing: { width, height, shapes }, label, style }) {
  const accessibilityProps = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps} style={[{ aspectRatio: width / height }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
        <Shapes shapes={shapes} />
      </Svg>
    </View>
  );
}
