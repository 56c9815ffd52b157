import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { ActionButton } from './ActionButton';
import { ListPlaceholder } from './ListPlaceholder';

function CrashNotice({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, { backgroundColor: usePalette().background }]}>
      <ListPlaceholder
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <ActionButton title={t('common.retry')} onPress={onRetry} />
      </ListPlaceholder>
    </View>
  );
}

interface CrashBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

/** The error boundary. Trying again mounts `children` afresh. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.hasCrashed) {
      return <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
