import { createElement, useCallback, useMemo, useState } from 'react';
import { Loading } from '../components/common/Loading.js';
import { LaterContext, useLaterCode } from '../hooks/common/useLaterCode.js';
import { addTexts } from '../locales/i18nOf.js';
import { useTranslation } from '../locales/useTranslation.js';

// Billing is in the first bundle, and everything else is in one later chunk.
// React.lazy would hold each screen's first showing back for 300 ms.
export function LaterCodeProvider({ children }) {
  const { i18n } = useTranslation();
  const [loaded, setLoaded] = useState({});
  const refetch = useCallback(
    () =>
      import('./laterChunk.js').then(
        (code) => {
          addTexts(i18n, code.ALL_TEXTS);
          setLoaded((held) => (held.code ? held : { code }));
        },
        (error) => setLoaded({ error }),
      ),
    [i18n],
  );
  const later = useMemo(() => ({ ...loaded, refetch }), [loaded, refetch]);
  return <LaterContext value={later}>{children}</LaterContext>;
}

export function LaterScreen(props) {
  const later = useLaterCode();
  return later.code ? (
    createElement(later.code.screens[props.route.name](), props)
  ) : (
    <Loading query={later} />
  );
}

export function BackgroundWork() {
  return useLaterCode().code?.background.map((Work, at) => <Work key={at} />);
}
