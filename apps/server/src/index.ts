export { startSession } from './accounts/sessions';
export type { Clock } from './clock';
export type { Mail, Mailer } from './mail/mailer';
export { startServer, type Server, type ServerOptions } from './server';
export { readSettings, type Settings } from './settings';
export { openStorage } from './storage/open';
export { SERVER_NODE_FLAGS } from './cli/supervise';
