import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS } from '../../styles/tokens';
import { Touchable } from './Touchable';

/** A square radio button whose `children` are centred. */
export function ChoiceTile({ isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
