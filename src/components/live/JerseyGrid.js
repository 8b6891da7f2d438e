import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFullName, formatPlayerLabel, getDistinctName } from '../../models/player';
import { SPACING } from '../../styles/tokens';
import { splitIntoChunks } from '../../utils/collections';
import { getInitials } from '../../utils/text';
import { ChoiceTile } from '../ui/ChoiceTile';
import { Typography } from '../ui/Typography';

const JerseyCard = memo(function JerseyCard({ player, name, isSelected, onPress }) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <ChoiceTile
      isSelected={isSelected}
      label={formatPlayerLabel(player)}
      style={styles.card}
      onPress={() => onPress(player.id)}
    >
      <Typography variant="number" color={color} maxFontSizeMultiplier={1.2}>
        {player.jerseyText || getInitials(formatFullName(player))}
      </Typography>
      <Typography variant="caption" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.name}>
        {name}
      </Typography>
    </ChoiceTile>
  );
});

/** Player cards in `columnCount` equal columns. Rows grow to fill the available height, up to a limit. */
export function JerseyGrid({ label, players, columnCount, selectedId, onPress }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {splitIntoChunks(players, columnCount).map((rowPlayers) => (
        <View key={rowPlayers[0].id} style={styles.row}>
          {rowPlayers.map((player) => (
            <JerseyCard
              key={player.id}
              player={player}
              name={getDistinctName(player, players)}
              isSelected={player.id === selectedId}
              onPress={onPress}
            />
          ))}
          {Array.from({ length: columnCount - rowPlayers.length }, (_, index) => (
            <View key={index} style={styles.spacer} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.xs },
  row: { flexDirection: 'row', flexGrow: 1, maxHeight: 104, gap: SPACING.xs },
  card: { flex: 1 },
  name: { maxWidth: '96%' },
  spacer: { flex: 1, padding: 1 },
});
