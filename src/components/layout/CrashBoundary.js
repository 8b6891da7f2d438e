import { Component } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

function CrashMessage({ onRetry, onBack }) {
  const styles = useStyles();
  const title = 'This screen ran into a problem';
  useAnnouncement(title);
  return (
    <View role="alert" style={styles.container}>
      <EmptyState icon="warning" title={title} message="Your saved records are not affected.">
        <Button label="Try again" icon="retry" onPress={onRetry} />
        {onBack && <Button variant="secondary" label="Go back" onPress={onBack} />}
      </EmptyState>
    </View>
  );
}

/** The error boundary around each screen and dialog. */
export class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback = CrashMessage, onBack, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} onBack={onBack} />;
  }
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', backgroundColor: palette.page },
}));
