import { memo } from 'react';
import { View } from 'react-native';
import { formatFullName, formatPlayerLabel, getShortName } from '../../models/player';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { splitIntoChunks } from '../../utils/collections';
import { getInitials } from '../../utils/text';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const JerseyCard = memo(function JerseyCard({ player, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={formatPlayerLabel(player)}
      style={[styles.card, isSelected && styles.selected]}
      onPress={() => onPress(player.id)}
    >
      <Typography variant="number" color={color} maxFontSizeMultiplier={1.2}>
        {player.jerseyText || getInitials(formatFullName(player))}
      </Typography>
      <Typography variant="caption" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.name}>
        {getShortName(player)}
      </Typography>
    </Touchable>
  );
});

/** Player cards in `columnCount` equal columns. Rows grow to fill the available height, up to a limit. */
export function JerseyGrid({ label, players, columnCount, selectedId, onPress }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {splitIntoChunks(players, columnCount).map((rowPlayers) => (
        <View key={rowPlayers[0].id} style={styles.row}>
          {rowPlayers.map((player) => (
            <JerseyCard key={player.id} player={player} isSelected={player.id === selectedId} onPress={onPress} />
          ))}
          {Array.from({ length: columnCount - rowPlayers.length }, (_, index) => (
            <View key={index} style={styles.spacer} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexGrow: 1, gap: SPACING.xs },
  row: { flexDirection: 'row', flexGrow: 1, maxHeight: 104, gap: SPACING.xs },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  name: { maxWidth: '96%' },
  spacer: { flex: 1, padding: 1 },
}));
