import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import { Button } from './common/Button';
import { EmptyState } from './common/EmptyState';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  useHideSplashScreen(true);
  return (
    <EmptyState icon="construct-outline" title={t('crash.title')} message={t('crash.message')}>
      <Button icon="refresh-outline" label={t('crash.restart')} onPress={onRestart} />
    </EmptyState>
  );
}

/** Passes a rendering error of `children` to `onError`, and offers to mount them again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
