import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLiveRegion } from '../../hooks/useScreenReader';
import { hasScore } from '../../models/game';
import { formatShortResult } from '../../models/season/seasonLabels';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { IconButton } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/** The selected game's values. The arrows reach games whose columns are too narrow to tap. */
export function ChartReadout({ chart, selectedIndex, onSelect }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { game, label, totals } = chart.rows[selectedIndex];
  const gameText = joinParts(label, hasScore(game) && formatShortResult(game));
  const valuesText = chart.figures.map((figure) => `${figure.label} ${figure.formatValue(totals)}`).join(', ');

  const readoutText = `${gameText}: ${valuesText}`;
  useLiveRegion(readoutText);

  return (
    <View style={styles.readout}>
      <IconButton
        icon="back"
        label={`${chart.title}: previous game`}
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Touchable
        label={readoutText}
        accessibilityHint="Opens the game"
        aria-live="polite"
        style={styles.game}
        onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      >
        <Typography variant="smallBold" color="link" isCentered>
          {gameText}
        </Typography>
        <View style={styles.values}>
          {chart.figures.map((figure) => (
            <Typography key={figure.key} variant="number">
              {figure.formatValue(totals)}
              <Typography variant="caption" color="muted">{` ${figure.abbreviation}`}</Typography>
            </Typography>
          ))}
        </View>
      </Touchable>
      <IconButton
        icon="forward"
        label={`${chart.title}: next game`}
        disabled={selectedIndex === chart.rows.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  readout: {
    flexDirection: 'row',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.neutralSurface,
  },
  game: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
}));
