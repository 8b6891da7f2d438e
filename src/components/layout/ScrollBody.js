import { StyleSheet } from 'react-native';
import { CONTENT_MAX_WIDTH_DP, SPACING } from '../../styles/tokens';
import { FormScrollView } from './FormScrollView';

export function ScrollBody(scrollViewProps) {
  return <FormScrollView contentContainerStyle={styles.content} {...scrollViewProps} />;
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
