import { View } from 'react-native';
import { Typography } from '../../src/components/ui/Typography';
import { RADIUS, SPACING } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';
import { FittedText } from './RoundButton';

/** Shows `figures`, each `{ key, label, text }`, two to a row. */
export function FigureGrid({ figures }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.grid}>
      {figures.map(({ key, label, text }) => (
        <View key={key} accessible role="listitem" aria-label={`${label}: ${text}`} style={styles.tile}>
          <FittedText variant="figure">{text}</FittedText>
          <Typography variant="caption" color="muted" isCentered maxFontSizeMultiplier={1.2}>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createRoundStyles(({ palette }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
}));
