import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { LIVE_ACTIONS } from '../../models/live/liveActionTypes';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
import { MeasuredArea } from '../layout/MeasuredArea';
import { PadButton } from '../live/PadButton';
import { TappableField } from './TappableField';
import { ZoneButtons } from './ZoneButtons';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** False at first: the picker appears under the finger, where the second tap of a double tap would hit it. */
function useIsEnabled() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isEnabled;
}

/**
 * Takes the location of the shot `action` from a tap on the field or from a zone. The button `clearLabel`, if given,
 * calls `onClear`. It fills the free height of its parent.
 */
export function ShotLocationPicker({ discipline, action, clearLabel, onPick, onClear }) {
  const styles = useStyles();
  const disabled = !useIsEnabled();
  const [showsZones, setShowsZones] = useState(false);
  const inputProps = { discipline, location: action.location, onPick };
  const { outcome } = LIVE_ACTIONS[action.action].shot;

  return (
    <>
      {showsZones ? (
        <ZoneButtons {...inputProps} />
      ) : (
        <MeasuredArea style={styles.fieldArea}>
          {(bounds) => (
            <TappableField
              {...inputProps}
              outcome={outcome}
              bounds={bounds}
              disabled={disabled}
              onActivate={() => setShowsZones(true)}
            />
          )}
        </MeasuredArea>
      )}
      <View style={styles.buttons}>
        <PadButton
          tone="plain"
          label={showsZones ? 'Show field' : 'Choose a zone'}
          disabled={disabled}
          onPress={() => setShowsZones(!showsZones)}
        />
        {Boolean(clearLabel) && <PadButton tone="plain" label={clearLabel} disabled={disabled} onPress={onClear} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fieldArea: { justifyContent: 'center', borderRadius: RADIUS.control, backgroundColor: palette.turf },
  buttons: { flexDirection: 'row', height: TOUCH_TARGET_DP, gap: SPACING.xs },
}));
