import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS } from '../../styles/tokens';
import { MenuRow } from './MenuRow';

/** The whole row is the switch, so that it is a full touch target. */
export function SwitchRow({ label, description, value, onChange, disabled }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      label={label}
      description={description}
      disabled={disabled}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

export function CheckboxRow({ value, onChange, ...rowProps }) {
  return (
    <MenuRow
      role="checkbox"
      aria-checked={value}
      icon={value ? 'checkboxOn' : 'checkboxOff'}
      iconColor={value ? 'link' : 'muted'}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <MenuRow
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'radioOn' : 'radioOff'}
      iconColor={isSelected ? 'link' : 'muted'}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.inputEdge },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.onPrimary },
}));
