import { smallPhoto } from './photos';
import { query } from './raw';
import { line, openShop, type Shop } from './shop';
import type { World } from './world';

/** A shop with a record of every kind. */
export async function furnish(world: World, opened?: Shop) {
  const shop = opened ?? (await openShop(world));
  const { api, dishes } = shop;
  const params = { id: shop.id };
  const guest = await shop.customer('Mina');
  const table = await api.tables.create({ body: { name: '1' } });
  const invitee = await world.signIn();
  const { user } = await api.auth.me();
  const [passkey] = await query(
    world,
    `INSERT INTO passkeys VALUES (gen_random_uuid(), '${user.id}', 'Phone', '${user.id}', '', 0, now()) RETURNING id`,
  );
  await guest.api.customer.subscribe({ params });

  const furnished = {
    ...shop,
    guest,
    table,
    invitee,
    passkey,
    staff: await shop.addStaff(),
    colleague: await shop.addStaff(),
    invite: await api.invites.create({ body: { email: invitee.email } }),
    freeTable: await api.tables.create({ body: { name: '2' } }),
    photo: await api.media.upload({ body: smallPhoto }),
    display: await api.displays.create({ body: { name: 'Door' }, idempotencyKey: 'door' }),
    holiday: await api.holidays.create({
      body: { startDate: '2027-05-01', endDate: '2027-05-02' },
    }),
    announcement: await api.announcements.create({ body: { title: 'New soup', published: true } }),
    group: await api.optionGroups.create({
      body: {
        name: 'Size',
        minChoices: 0,
        maxChoices: 1,
        choices: [{ name: 'Large', priceCents: 200 }],
      },
    }),
    round: await shop.order(
      {
        channel: 'dine_in',
        tableCode: table.code,
        lines: [line(dishes.noodles), line(dishes.tea)],
      },
      guest,
    ),
    ticket: await shop.takeNumber(2, guest),
    reservation: await guest.reserve(shop.id, {
      name: 'Mina',
      partySize: 2,
      at: '2027-01-06T19:00:00Z',
    }),
  };
  // So that no mail is still on its way when a test reads the database.
  await world.runJobs();
  return { ...furnished, bill: await api.orders.bill({ params: furnished.round }) };
}

export type Furnished = Awaited<ReturnType<typeof furnish>>;
