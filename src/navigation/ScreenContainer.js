import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { StorageNotice } from '../components/layout/StorageNotice';
import { ScreenFocusContext } from '../context/ScreenFocusContext';

/** Wraps every screen: safe area, keyboard avoidance, storage failures and the error boundary. */
export function ScreenContainer({ hasTabBar = false, hidesSaveError = false, onBack, children }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <ScreenFocusContext value={isFocused}>
      <View style={[styles.fill, padding]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {isFocused && <StorageNotice hidesSaveError={hidesSaveError} />}
          <CrashBoundary onBack={onBack}>{children}</CrashBoundary>
        </KeyboardAvoidingView>
      </View>
    </ScreenFocusContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
