import { MINUTE } from '@roq/domain';
import type { Database } from '../db/database';
import type { OutboxRow } from '../db/schema';
import type { Services } from '../services';
import { Rejected, type Carrier } from './courier';

/** Shows the owner whether mail reaches an invited address. */
async function noteOnInvite(
  database: Database,
  { storeId, address }: OutboxRow,
  mailFailed: boolean,
): Promise<void> {
  const outdated = await database
    .within([storeId])
    .selectFrom('invites')
    .select('id')
    .where('storeId', '=', storeId)
    .where('email', '=', address)
    .where('used', '=', false)
    .where('mailFailed', '=', !mailFailed)
    .executeTakeFirst();
  if (!outdated) return;
  await database.writeStore(storeId, async (writer) => {
    const invite = await writer.select('invite').where('id', '=', outdated.id).executeTakeFirst();
    if (invite) writer.update('invite', invite, { mailFailed });
  });
}

export function mailCarrier({ mailer, database }: Services): Carrier {
  return {
    medium: 'mail',
    batchSize: 1,
    lease: 2 * MINUTE,
    async deliver(messages) {
      for (const message of messages) {
        const { address, title, body } = message;
        await mailer.send({ to: address, subject: title, text: body }).catch(async (error) => {
          await noteOnInvite(database, message, true);
          const aboutThisMail = error.code === 'EENVELOPE' || error.code === 'EMESSAGE';
          throw aboutThisMail ? new Rejected(error.message) : error;
        });
        await noteOnInvite(database, message, false);
      }
    },
  };
}
