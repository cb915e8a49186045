import { MINUTE } from '@roq/domain';
import type { Mailer } from '../mail/mailer';
import { Rejected, type Carrier } from './courier';

export function mailCarrier(mailer: Mailer): Carrier {
  return {
    medium: 'mail',
    batchSize: 1,
    lease: 2 * MINUTE,
    async deliver(messages) {
      for (const { address, title, body } of messages) {
        await mailer.send({ to: address, subject: title, text: body }).catch((error) => {
          const aboutThisMail = error.code === 'EENVELOPE' || error.code === 'EMESSAGE';
          throw aboutThisMail ? new Rejected(error.message) : error;
        });
      }
    },
  };
}
