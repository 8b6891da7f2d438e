import { StyleSheet, View } from 'react-native';
import { findShotZone, SHOT_AREAS } from '../../models/shots/shotZones';
import { SPACING } from '../../styles/tokens';
import { PadButton } from '../live/PadButton';

const ZONE_KEY_ROWS = [['leftWing', 'crease', 'rightWing'], ['slot'], ['topLeft', 'topCenter', 'topRight']];

/** A button for each zone, arranged as on the field. */
export function ZoneButtons({ discipline, location, onPick }) {
  const selectedZone = location && findShotZone(discipline, location);

  function renderButton(zoneKey) {
    const zone = SHOT_AREAS[discipline].zones.find(({ key }) => key === zoneKey);
    return (
      <PadButton
        key={zoneKey}
        role="radio"
        aria-checked={zone === selectedZone}
        tone={zone === selectedZone ? 'primary' : 'info'}
        label={zone.label}
        onPress={() => onPick(zone === selectedZone ? location : zone.location)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Zones" style={styles.grid}>
      {ZONE_KEY_ROWS.map((zoneKeys) => (
        <View key={zoneKeys[0]} style={styles.row}>
          {zoneKeys.map(renderButton)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: SPACING.xs },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
});
