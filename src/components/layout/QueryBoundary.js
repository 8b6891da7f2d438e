import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../styles/tokens';
import { EmptyState } from '../ui/EmptyState';
import { RecoveryPanel } from './RecoveryPanel';

export function LoadingIndicator() {
  const palette = usePalette();
  return <ActivityIndicator aria-label="Loading" size="large" color={palette.link} style={styles.indicator} />;
}

/**
 * Renders `children(data)` once `query` has loaded. A failed query shows recovery and never its stale data. If
 * `missingTitle` is given, it is shown when the data is null.
 */
export function QueryBoundary({ query, missingTitle, children }) {
  if (query.error) return <RecoveryPanel error={query.error} onRetry={query.refetch} />;
  if (query.isPending) return <LoadingIndicator />;
  if (query.data === null && missingTitle) return <EmptyState icon="about" title={missingTitle} />;
  return children(query.data);
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xl } });
