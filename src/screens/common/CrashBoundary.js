import { Component } from 'react';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Page } from '../../components/common/Page.js';
import { useTranslation } from '../../locales/useTranslation.js';

function CrashPage({ error, onRecover }) {
  const { t } = useTranslation();
  return (
    <Page title={t('common.crashTitle')}>
      <EmptyState
        icon="alert-circle-outline"
        message={t('common.crashMessage', { cause: error.message })}
        action={{ label: t('common.backToBilling'), onPress: onRecover }}
      />
    </Page>
  );
}

// The cart lives in a service, so it outlasts any screen that fails.
export class CrashBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  recover = () => {
    this.props.onRecover?.();
    this.setState({ error: null });
  };

  render() {
    const { error } = this.state;
    return error ? <CrashPage error={error} onRecover={this.recover} /> : this.props.children;
  }
}
