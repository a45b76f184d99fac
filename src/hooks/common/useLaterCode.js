import { createContext, use, useEffect } from 'react';
import { afterFrame } from '../../utils/afterFrame.js';

export const LaterContext = createContext(null);

// { code, error, refetch }, where `code` is the later chunk's exports once it has come.
// It is fetched when the frame that asked for it is on screen, so that it never delays the first one.
export function useLaterCode() {
  const later = use(LaterContext);
  const { code, refetch } = later;
  useEffect(() => {
    if (!code) afterFrame(refetch);
  }, [code, refetch]);
  return later;
}
