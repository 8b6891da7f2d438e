import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScreenFooter } from './ScreenFrame';

/**
 * A form's Save button, after an optional `secondaryButton` (Button's props). `error` repeats why a save was refused,
 * since its field may be scrolled away.
 */
export function FormFooter({ error, secondaryButton, ...mainButtonProps }) {
  return (
    <ScreenFooter>
      {Boolean(error) && <Notice tone="danger" message={`Not saved. ${error}`} />}
      <View style={styles.row}>
        {secondaryButton && <Button variant="secondary" style={styles.secondaryButton} {...secondaryButton} />}
        <Button label="Save" style={styles.mainButton} {...mainButtonProps} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
  mainButton: { flexGrow: 4, flexShrink: 1 },
});
