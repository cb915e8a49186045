import type { Host } from './host';

function linkToken(): string | null {
  return new URLSearchParams(location.hash.slice(1)).get('token');
}

function takeFromAddress(): string | null {
  const token = linkToken();
  if (token) history.replaceState(history.state, '', location.pathname + location.search);
  return token;
}

// Taken before the router starts, which would otherwise write it back into the address bar.
let tokenAtLoad = location.pathname.endsWith('/display') ? null : takeFromAddress();

export const host: Host = {
  ownServer: (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin,
  insecure: !window.isSecureContext,
  takeLinkToken() {
    const token = tokenAtLoad;
    tokenAtLoad = null;
    return token;
  },
};

// Each tab holds its session in memory, so it starts afresh when another one signs in or out,
// and when a sign-in link that differs only after the # is opened in it.
window.addEventListener('storage', ({ key }) => key === 'token.session' && location.reload());
window.addEventListener('hashchange', () => linkToken() && location.reload());
