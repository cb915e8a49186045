import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApi, type Api } from '@roq/client';
import { DAY } from '@roq/domain';
import { readSettings, startServer, startSession } from '@roq/server';
import type { Venue } from '@roq/stand-in';
import { PAST_DAYS, playPast } from './past';
import { countPortions, openRestaurant } from './restaurant';
import { DemoClock } from './timeline';

export interface Demo {
  /** The owner's. */
  api: Api;
  venue: Venue;
  appUrl: string;
  token: string;
  close(): Promise<void>;
}

/** A real server on a folder of its own. It takes no other setting, so it can reach no real data. */
export async function startDemo({
  port,
  host,
  timeZone,
}: {
  port: string;
  host?: string;
  timeZone: string;
}): Promise<Demo> {
  const dataDir = await mkdtemp(join(tmpdir(), 'roq-demo-'));
  const removeData = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  const clock = new DemoClock(Date.now() - (PAST_DAYS + 1) * DAY);
  try {
    const settings = readSettings({
      PORT: port,
      HOST: host,
      DATA_DIR: dataDir,
      RATE_LIMIT: 'off',
      LOG_LEVEL: 'warn',
    });
    const server = await startServer(settings, { clock });
    const { token } = await startSession(server.services, 'owner@example.com');
    const api = createApi({ baseUrl: () => server.url, token: () => token });
    const restaurant = await openRestaurant(api, server.url, timeZone);
    await playPast(restaurant, clock);
    await countPortions(api);
    return {
      api,
      venue: restaurant.venue,
      token,
      appUrl: `${server.services.publicUrl()}/app`,
      close: () => server.close().finally(removeData),
    };
  } catch (error) {
    await removeData();
    throw error;
  }
}
