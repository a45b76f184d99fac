import { createContext, createElement, use, useEffect, useState } from 'react';
import { Loading } from '../components/common/Loading.js';

const LaterContext = createContext(null);

// Billing is in the first bundle. Every other screen is in one chunk, fetched once Billing has been drawn.
// React.lazy would hold each screen's first showing back for 300 ms.
export function LaterCodeProvider({ children }) {
  const [later, setLater] = useState({});
  useEffect(() => {
    const refetch = () =>
      import('./later/index.js').then(
        (code) => setLater({ code }),
        (error) => setLater({ error, refetch }),
      );
    refetch();
  }, []);
  return <LaterContext value={later}>{children}</LaterContext>;
}

export function LaterScreen(props) {
  const later = use(LaterContext);
  return later.code ? (
    createElement(later.code.screens[props.route.name](), props)
  ) : (
    <Loading query={later} />
  );
}

export function BackgroundWork() {
  return use(LaterContext).code?.background.map((Work, at) => <Work key={at} />);
}
