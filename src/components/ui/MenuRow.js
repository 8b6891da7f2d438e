import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A pressable row: icon, label, description and a `trailing` element. */
export function MenuRow({
  icon,
  iconColor = 'link',
  label,
  description,
  trailing,
  isDestructive = false,
  ...touchableProps
}) {
  return (
    <Touchable label={label} accessibilityHint={description} style={styles.row} {...touchableProps}>
      {icon && <Glyph name={icon} size={24} color={isDestructive ? 'danger' : iconColor} />}
      <View style={styles.texts}>
        <Typography variant="bodyBold" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Typography>
        {Boolean(description) && (
          <Typography variant="small" color="muted">
            {description}
          </Typography>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

export function LinkRow(props) {
  return <MenuRow trailing={<Glyph name="forward" color="muted" />} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
