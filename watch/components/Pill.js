import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Glyph } from '../../src/components/ui/Glyph';
import { Touchable } from '../../src/components/ui/Touchable';
import { Typography } from '../../src/components/ui/Typography';
import { SPACING, TEXT_VARIANTS } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';
import { getVariantColors, WATCH_PALETTE } from '../styles/watchPalette';
import { SectionLabel } from './ListText';

/** A full-width list button. `detail` is its second line, and `value` is a figure at its right end. */
export function Pill({ label, detail, value, icon, variant = 'neutral', ...touchableProps }) {
  const styles = useStyles();
  const { backgroundColor, content, detail: detailColor } = getVariantColors(variant);
  return (
    <Touchable
      label={[label, value, detail].filter(Boolean).join(', ')}
      style={[styles.pill, styles.row, { backgroundColor }]}
      {...touchableProps}
    >
      {icon && <Glyph name={icon} size={20} color={content} />}
      <View style={styles.texts}>
        <Typography variant="smallBold" color={content} numberOfLines={value ? 1 : 3}>
          {label}
        </Typography>
        {Boolean(detail) && (
          <Typography variant="caption" color={detailColor}>
            {detail}
          </Typography>
        )}
      </View>
      {Boolean(value) && (
        <Typography variant="number" color={content} maxFontSizeMultiplier={1.1}>
          {value}
        </Typography>
      )}
    </Touchable>
  );
}

export function TogglePill({ isChecked, onChange, ...pillProps }) {
  return (
    <Pill
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? 'checkboxOn' : 'checkboxOff'}
      variant={isChecked ? 'tinted' : 'neutral'}
      onPress={() => onChange(!isChecked)}
      {...pillProps}
    />
  );
}

/** An optional text field. It holds its own text, because the stored value is trimmed while the user is typing. */
export function TextPill({ label, initialText, onChange }) {
  const styles = useStyles();
  const [text, setText] = useState(initialText);

  function handleChangeText(nextText) {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <TextInput
        aria-label={label}
        placeholder="Optional"
        placeholderTextColor={WATCH_PALETTE.muted}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        onChangeText={handleChangeText}
        style={[styles.pill, styles.input]}
      />
    </>
  );
}

const useStyles = createRoundStyles(({ palette, scale, targetSize }) => ({
  pill: {
    minHeight: targetSize,
    paddingHorizontal: 14 * scale,
    paddingVertical: SPACING.xs,
    borderRadius: targetSize / 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  input: {
    ...TEXT_VARIANTS.smallBold,
    color: palette.text,
    borderWidth: 1,
    borderColor: palette.inputEdge,
  },
}));
