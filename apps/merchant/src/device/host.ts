/** What differs between the installed app and the console that a server hands to a browser. */
export interface Host {
  /** The server that served this console. Null on a phone, where the user names one. */
  ownServer: string | null;
  /** A page without HTTPS, from which browsers withhold passkeys, the camera and notifications. */
  insecure: boolean;
  /** The session token of the sign-in link that opened the console. It is handed out once. */
  takeLinkToken: () => string | null;
}

export const host: Host = {
  ownServer: null,
  insecure: false,
  takeLinkToken: () => null,
};
