import { StyleSheet, View } from 'react-native';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { SPACING } from '../../src/styles/tokens';
import { WATCH_PALETTE } from '../styles/watchPalette';
import { ListMessage } from './ListText';
import { Pill } from './Pill';
import { RoundButton } from './RoundButton';
import { RoundList } from './RoundList';

/** An opaque layer over the whole display. */
export const FullScreenLayer = (viewProps) => <View style={[StyleSheet.absoluteFill, styles.layer]} {...viewProps} />;

function DialogOverlay({ isTopmost, onDismiss, children }) {
  useHardwareBack(isTopmost, onDismiss);
  return <FullScreenLayer aria-hidden={!isTopmost}>{children}</FullScreenLayer>;
}

function DialogList({ title, message, children, ...listProps }) {
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <RoundList title={title} {...listProps}>
        {Boolean(message) && <ListMessage>{message}</ListMessage>}
        {children}
      </RoundList>
    </View>
  );
}

function ConfirmDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false, onClose }) {
  return (
    <DialogList title={title} message={message} isCentered>
      <View style={styles.buttonRow}>
        {cancelLabel && <RoundButton label={cancelLabel} icon="close" onPress={onClose} />}
        <RoundButton
          label={confirmLabel}
          icon={isDestructive ? 'delete' : 'check'}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
      </View>
    </DialogList>
  );
}

function MenuDialog({ title, message, items, onClose }) {
  return (
    <DialogList title={title} message={message} onBack={onClose}>
      {items.filter(Boolean).map((item, index) => (
        <Pill key={index} label={item.label} detail={item.description} icon={item.icon} onPress={() => onClose(item)} />
      ))}
    </DialogList>
  );
}

/** The watch's `components` for DialogProvider. */
export const ROUND_DIALOG_COMPONENTS = { DialogOverlay, ConfirmDialog, MenuDialog };

const styles = StyleSheet.create({
  layer: { backgroundColor: WATCH_PALETTE.page },
  dialog: { flex: 1 },
  buttonRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md, marginTop: SPACING.sm },
});
