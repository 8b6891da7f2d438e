import { View } from 'react-native';
import { Touchable } from '../../src/components/ui/Touchable';
import { RADIUS } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';
import { WATCH_PALETTE } from '../styles/watchPalette';
import { RoundButton } from './RoundButton';

// Eight is the most 48 dp targets that fit around a 192 dp display without overlapping. Listed clockwise.
const SLOTS = ['top', 'topRight', 'right', 'bottomRight', 'bottom', 'bottomLeft', 'left', 'topLeft'];
const RING_RADIUS_DP = 70;
const HUB_DIAMETER_DP = 86;

/** A full-display ring of DialButtons around a DialHub. It has no room for `title`, so only TalkBack gets it. */
export function Dial({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.dial}>
      {Boolean(title) && <View accessible role="heading" aria-level={1} aria-label={title} style={styles.title} />}
      {children}
    </View>
  );
}

/** Render it before the buttons: touch areas are rectangles, and the hub's corners must lie under theirs. */
export function DialHub({ ringColor, ...touchableProps }) {
  const styles = useStyles();
  return <Touchable style={[styles.hub, { borderColor: WATCH_PALETTE[ringColor] }]} {...touchableProps} />;
}

export function DialButton({ slot, ...buttonProps }) {
  const styles = useStyles();
  return <RoundButton style={styles[slot]} {...buttonProps} />;
}

function buildSlotStyle(index, { diameter, scale, targetSize }) {
  const angle = (2 * Math.PI * index) / SLOTS.length;
  const centerOffset = (diameter - targetSize) / 2;
  return {
    position: 'absolute',
    left: centerOffset + RING_RADIUS_DP * scale * Math.sin(angle),
    top: centerOffset - RING_RADIUS_DP * scale * Math.cos(angle),
  };
}

const useStyles = createRoundStyles((metrics) => ({
  dial: { width: metrics.diameter, height: metrics.diameter, alignItems: 'center', justifyContent: 'center' },
  title: { position: 'absolute', top: 0, width: 1, height: 1 },
  hub: {
    width: HUB_DIAMETER_DP * metrics.scale,
    height: HUB_DIAMETER_DP * metrics.scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  ...Object.fromEntries(SLOTS.map((slot, index) => [slot, buildSlotStyle(index, metrics)])),
}));
