import { Text } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { TEXT_VARIANTS } from '../../styles/tokens';

/** `variant` is a key of TEXT_VARIANTS and `color` is a key of the palette. */
export function Typography({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }) {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  return <Text style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]} {...textProps} />;
}

const useStyles = createThemedStyles(() => ({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } }));

const useColorStyles = createThemedStyles(({ scheme, ...colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
