import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';

/** `replycoach://signin#TOKEN` on a phone, `/app/#signin=TOKEN` in a browser. */
const tokenIn = (url: string | null): string | undefined => url?.match(/signin[#=]([\w-]+)/)?.[1];

// Read before navigation rewrites the browser's address, and used only once.
let launchToken = tokenIn(getLinkingURL());

/** Hands over the token of a sign-in link that opened the app. True once one has. */
export function useMailedLink(onToken: (token: string) => void): boolean {
  const [token, setToken] = useState(launchToken);
  const handOver = useEffectEvent(onToken);

  useEffect(() => {
    launchToken = undefined;
    const subscription = addEventListener('url', ({ url }) => setToken(tokenIn(url)));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (token) handOver(token);
  }, [token]);

  return token !== undefined;
}
