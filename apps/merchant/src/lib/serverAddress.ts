import { z } from 'zod';

const PRIVATE_HOSTS = [
  /^(localhost|.+\.local)$/,
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1|f[cd][\da-f]{2}:.*|fe[89ab][\da-f]:.*)\]$/,
];

function parse(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/** A typed or pasted address, as an origin. Plain HTTP is for the restaurant's own network only. */
export const serverAddress = z.string().transform((typed, context) => {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const hasScheme = text.includes('://');
  const url = parse(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username) {
    context.addIssue('Enter an address such as orders.example.com or 192.168.1.20:4000.');
    return z.NEVER;
  }
  const isPrivate = PRIVATE_HOSTS.some((pattern) => pattern.test(url.hostname));
  if (url.protocol === 'http:' && !isPrivate) {
    context.addIssue('Use https:// here. Plain http:// is only for a server on your own network.');
    return z.NEVER;
  }
  return isPrivate && !hasScheme ? `http://${url.host}` : url.origin;
});
