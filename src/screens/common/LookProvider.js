import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useIconFont } from '../../components/common/iconFont';
import { ToastLayers } from '../../components/common/TopmostToast.js';
import { TapGuardContext } from '../../components/common/useGuardedPress.js';
import { createTapGuard } from '../../core/forms/tapGuard.js';
import { useOpenQuestion } from '../../hooks/common/useConfirm.js';
import { useObservable } from '../../hooks/common/useObservable.js';
import { ToastContext } from '../../hooks/common/useToast.js';
import { useTranslation } from '../../locales/useTranslation.js';
import { createObservable } from '../../utils/observable.js';
import { CrashBoundary } from './CrashBoundary.js';
import { laterPart } from './laterPart';

const QuestionDialog = laterPart('QuestionDialog');
const ToastQueue = laterPart('ToastQueue');

function Messages({ wantedToast }) {
  const question = useOpenQuestion();
  const toast = useObservable(wantedToast);
  return (
    <>
      {question && <QuestionDialog question={question} />}
      {toast && <ToastQueue toast={toast} />}
    </>
  );
}

// An open shop then puts its own name in the title.
function useWindowLanguage() {
  const { t, i18n } = useTranslation();
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = i18n.language;
    document.title = t('common.appName');
  }, [t, i18n]);
}

// The toasts, questions and icons that every screen shares.
export function LookProvider({ children }) {
  const [tapGuard] = useState(createTapGuard);
  const [wantedToast] = useState(() => createObservable(null));
  useWindowLanguage();
  if (!useIconFont()) return null;
  return (
    <TapGuardContext value={tapGuard}>
      <ToastContext value={wantedToast}>
        <ToastLayers>
          <CrashBoundary>{children}</CrashBoundary>
          <Messages wantedToast={wantedToast} />
        </ToastLayers>
      </ToastContext>
    </TapGuardContext>
  );
}
