import { View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { EmptyState } from '../ui/EmptyState';

/** Renders `children` (the list) alone on a phone, and beside `detail` on a wide layout. `placeholder` is EmptyState's props. */
export function SplitLayout({ detail, placeholder, children }) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.container}>
      <View style={isWideLayout ? styles.listPane : styles.fullPane}>{children}</View>
      {isWideLayout && <View style={styles.fullPane}>{detail || <EmptyState {...placeholder} />}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: 376, borderRightWidth: 1, borderRightColor: palette.edge },
  fullPane: { flex: 1, justifyContent: 'center' },
}));
