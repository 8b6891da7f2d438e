import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';
import { CrashBoundary } from '../layout/CrashBoundary';

export function DialogOverlay({ isTopmost, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissDialog = () => onDismiss();
  useHardwareBack(isTopmost, dismissDialog);
  // A tap outside the card first closes only the keyboard, so that typed text is kept.
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : dismissDialog());

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={dismissDialog}
      style={[StyleSheet.absoluteFill, styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.content}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={handleBackdropPress} />
          <CrashBoundary onBack={dismissDialog}>{children}</CrashBoundary>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { backgroundColor: palette.backdrop },
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
}));
