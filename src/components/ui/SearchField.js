import { TextInput, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
import { IconButton } from './Button';
import { useInputStyles } from './Field';
import { Glyph } from './Glyph';

export function SearchField({ label, placeholder, value, onChange }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[inputStyles.box, inputStyles.text, styles.input, value !== '' && styles.clearable]}
      />
      <View style={styles.icon}>
        <Glyph name="search" color="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color="muted"
          style={styles.clearButton}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { justifyContent: 'center' },
  input: { paddingLeft: 42, paddingRight: 0, borderColor: palette.edge },
  clearable: { paddingRight: TOUCH_TARGET_DP },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
