import { View } from 'react-native';
import { Glyph } from '../../src/components/ui/Glyph';
import { formatPlayerLabel, getDefaultRole, getShortName } from '../../src/models/player';
import { RADIUS } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';
import { RoundButton } from './RoundButton';

/** A player as a round button. It is a checkbox when `isChecked` is defined. */
export function JerseyButton({ player, isChecked, ...buttonProps }) {
  const styles = useStyles();
  return (
    <RoundButton
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      {...getJerseyButtonProps(player)}
      variant={isChecked ? 'primary' : 'tinted'}
      {...buttonProps}
    >
      {isChecked && (
        <View style={styles.checkMark}>
          <Glyph name="check" size={12} color="page" />
        </View>
      )}
    </RoundButton>
  );
}

export const getJerseyButtonProps = (player) => ({
  label: formatPlayerLabel(player),
  text: player.jerseyText,
  caption: getShortName(player) || (getDefaultRole(player) === 'goalkeeper' ? 'GK' : ''),
  variant: 'tinted',
});

const useStyles = createRoundStyles(({ palette }) => ({
  checkMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
  },
}));
