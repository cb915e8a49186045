export function eventsUrl(baseUrl: string): string {
  return `${baseUrl.replace(/^http/, 'ws')}/events`;
}

/**
 * A record's `photoUrl` is a path, so that it works under any of the server's addresses. It is kept
 * out of the HTTP cache, which an app cannot empty when it signs out.
 */
export function photoAddress(baseUrl: string, photoUrl: string, size?: 'thumbnail'): string {
  return `${baseUrl}${photoUrl}?${size ? `size=${size}&` : ''}cache=no`;
}
