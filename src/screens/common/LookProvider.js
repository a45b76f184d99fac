import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { ToastProvider } from 'react-native-toast-notifications';
import { Icon, useIconFont } from '../../components/common/Icon.js';
import { OverlaysProvider, TopmostToast } from '../../components/common/TopmostToast.js';
import { TapGuardContext } from '../../components/common/useGuardedPress.js';
import { createTapGuard } from '../../core/forms/tapGuard.js';
import { paperTheme } from '../../styles/libraryThemes.js';
import { space } from '../../styles/theme.js';
import { CrashBoundary } from './CrashBoundary.js';
import { QuestionDialog } from './QuestionDialog.js';

const PAPER_SETTINGS = { icon: Icon };

const renderToast = ({ message, data, onHide }) => (
  <TopmostToast message={message} {...data} onHide={onHide} />
);

// The theme, toasts and questions that every screen shares.
export function LookProvider({ children }) {
  const [tapGuard] = useState(createTapGuard);
  if (!useIconFont()) return null;
  return (
    <TapGuardContext value={tapGuard}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <OverlaysProvider>
          <ToastProvider placement="top" offset={space.xs} swipeEnabled={false} renderToast={renderToast}>
            <CrashBoundary>{children}</CrashBoundary>
            <QuestionDialog />
          </ToastProvider>
        </OverlaysProvider>
      </PaperProvider>
    </TapGuardContext>
  );
}
