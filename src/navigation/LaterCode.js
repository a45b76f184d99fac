import { createElement, useCallback, useMemo, useState } from 'react';
import { Loading } from '../components/common/Loading.js';
import { LaterContext, useLaterCode } from '../hooks/common/useLaterCode.js';

// Billing is in the first bundle, and everything else is in one later chunk.
// React.lazy would hold each screen's first showing back for 300 ms.
export function LaterCodeProvider({ children }) {
  const [loaded, setLoaded] = useState({});
  const refetch = useCallback(
    () =>
      import('./later.js').then(
        (code) => setLoaded((held) => (held.code ? held : { code })),
        (error) => setLoaded({ error }),
      ),
    [],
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
