import { Component } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { i18n } from '../../locales/i18n';
import { BrandBackdrop } from './BrandBackdrop';

/** Keeps a render error in one screen from closing the app, and remounts `children` on request. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <BrandBackdrop>
        <Notice tone="error" message={i18n.t('crash.message')} />
        <Button
          variant="brand"
          label={i18n.t('crash.restart')}
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </BrandBackdrop>
    );
  }
}
