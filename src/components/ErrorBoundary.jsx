import { Component } from 'react';
import { Translation } from 'react-i18next';

import EmptyState from './EmptyState';
import Screen from './Screen';

/** The store and the outbox live above this boundary, so a rendering error loses nothing. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <Translation>
          {(t) => (
            <EmptyState
              icon="alert-circle-outline"
              tone="danger"
              title={t('crash.title')}
              message={t('crash.message')}
              action={{ label: t('common.retry'), onPress: () => this.setState({ hasError: false }) }}
            />
          )}
        </Translation>
      </Screen>
    );
  }
}
