import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { Gate } from './brand';
import { Button } from './ui';

interface CrashBoundaryProps {
  onError?: (error: Error) => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Gate heading={i18n.t('crash.title')} intro={i18n.t('crash.message')}>
        <Button label={i18n.t('retry')} onPress={() => this.setState({ crashed: false })} />
      </Gate>
    );
  }
}
