import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ScreenBackground } from './Glow';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <ScreenBackground>
      <EmptyState
        icon={TriangleAlert}
        color="warning"
        title={title}
        message={message}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScreenBackground>
  );
}

function RenderErrorScreen({ onRetry }: Pick<ErrorScreenProps, 'onRetry'>) {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      onRetry={onRetry}
    />
  );
}

/** The error is neither shown nor logged, because its message could quote user content. */
export class ErrorBoundary extends Component<PropsWithChildren<{ onReset?: () => void }>> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly resetError = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? (
      <RenderErrorScreen onRetry={this.resetError} />
    ) : (
      this.props.children
    );
  }
}
