import { useCallback, useEffect, useState } from 'react';
import { askGoogle } from '../../context/account.js';
import { useSession, useSessionState } from './useSession.js';

// The ways to sign in that a server offers: { methods, error }, both unset while it is being asked.
function useMethods(serverUrl) {
  const session = useSession();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    if (!serverUrl) return;
    let wanted = true;
    const keep = (found) => wanted && setAnswer({ serverUrl, attempt, ...found });
    session
      .signInApi(serverUrl)
      .methods()
      .then(
        (methods) => keep({ methods }),
        (error) => keep({ error }),
      );
    return () => void (wanted = false);
  }, [session, serverUrl, attempt]);

  const { methods, error } = answer.serverUrl === serverUrl && answer.attempt === attempt ? answer : {};
  return { methods, methodsError: error, askAgain: () => setAttempt(attempt + 1) };
}

// While a shop with no account is open, a sign-in ends with an `arrival` for the owner to decide on.
export function useSignIn() {
  const session = useSession();
  const { ended } = useSessionState();
  const [serverUrl, setServerUrl] = useState(session.serverUrl);
  const [{ busy, failure, wasByLink, arrival }, setProgress] = useState({ busy: false });
  const found = useMethods(serverUrl);

  const attempt = useCallback(async (signIn, { wasByLink = true } = {}) => {
    setProgress({ busy: true });
    try {
      setProgress({ busy: false, arrival: await signIn() });
    } catch (error) {
      setProgress({ busy: false, failure: error, wasByLink });
    }
  }, []);

  useEffect(() => {
    function signInByOpenedLink() {
      const secret = session.openedLink.get();
      if (!secret) return;
      session.openedLink.set(null);
      attempt(() => session.signInByLink(session.serverUrl(), secret));
    }
    signInByOpenedLink();
    return session.openedLink.subscribe(signInByOpenedLink);
  }, [session, attempt]);

  const byLink = (secret, url = serverUrl) => attempt(() => session.signInByLink(url, secret));

  return {
    ...found,
    serverUrl,
    canChooseServer: session.canChooseServer,
    ended,
    busy,
    failure,
    wasByLink,
    arrival,
    byLink,

    async chooseServer({ origin, secret }) {
      setServerUrl(origin);
      setProgress({ busy: false });
      found.askAgain();
      if (secret) await byLink(secret, origin);
    },

    withGoogle: () =>
      attempt(
        async () => {
          const idToken = await askGoogle(session, serverUrl, found.methods.google);
          return idToken && session.signInWithGoogle(serverUrl, idToken);
        },
        { wasByLink: false },
      ),
  };
}
