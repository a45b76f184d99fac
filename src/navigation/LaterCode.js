import { createContext, createElement, use, useCallback, useEffect, useMemo, useState } from 'react';
import { Loading } from '../components/common/Loading.js';

const LaterContext = createContext(null);

// Long enough for the first products to be drawn, and shorter than anyone takes to reach Pay.
const HEAD_START_MS = 500;

// Billing is in the first bundle. Every other screen is in one chunk, fetched soon after or when wanted.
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
  useEffect(() => {
    const timer = setTimeout(refetch, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [refetch]);
  const later = useMemo(() => ({ ...loaded, refetch }), [loaded, refetch]);
  return <LaterContext value={later}>{children}</LaterContext>;
}

export function LaterScreen(props) {
  const { code, error, refetch } = use(LaterContext);
  useEffect(() => {
    if (!code) refetch();
  }, [code, refetch]);
  return code ? (
    createElement(code.screens[props.route.name](), props)
  ) : (
    <Loading query={{ error, refetch }} />
  );
}

export function BackgroundWork() {
  return use(LaterContext).code?.background.map((Work, at) => <Work key={at} />);
}
