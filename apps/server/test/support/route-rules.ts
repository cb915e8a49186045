// Who may call each route, stated apart from the routes' own table so that a slip there shows.
import { formatCode } from '@roq/domain';
import type { Furnished } from './furnish';
import { menuForm } from './menus';
import { smallPhoto } from './photos';
import type { RawRequest } from './raw';
import { line } from './shop';

/** `own record` is a customer's route to a record of theirs; `own account` is the same for an account. */
export type Rule =
  'public' | 'account' | 'own account' | 'staff' | 'owner' | 'customer' | 'own record' | 'display';

/** Each route's rule, with a well-formed request for it that names this shop's records. */
export function routeRules(shop: Furnished): Record<string, [Rule, RawRequest?]> {
  const { store, category, group, table, round, ticket, reservation, invite, holiday } = shop;
  const dish = shop.dishes.noodles;
  const { bill } = shop;
  const sitting = { id: bill.sittingId! };
  const portion = { orderId: round.id, lineNo: 1, qty: 1 };
  const at = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });
  const body = (fields: object) => ({ body: fields });
  const name = { name: 'Terrace' };
  const email = 'someone@example.com';
  const cart = { channel: 'takeout', lines: [line(dish)] };
  const pickupCode = formatCode({ kind: 'order', id: round.id, secret: round.pickupCode });
  const passkeyAnswer = body({
    challengeId: shop.passkey.id,
    credential: { id: 'a', rawId: 'a', type: 'public-key', response: { clientDataJSON: 'a' } },
  });

  return {
    'GET /health': ['public'],
    'GET /health/warnings': ['owner'],
    'POST /auth/otp/request': ['public', body({ email })],
    'POST /auth/otp/verify': ['public', body({ email: 'unasked@example.com', code: '123456' })],
    'POST /auth/passkey/sign-in/options': ['public'],
    'POST /auth/passkey/sign-in/verify': ['public', passkeyAnswer],
    'POST /auth/passkey/register/options': ['account'],
    'POST /auth/passkey/register/verify': ['account', passkeyAnswer],
    'GET /auth/passkeys': ['account'],
    'DELETE /auth/passkeys/{id}': ['own account', at(shop.passkey)],
    'POST /auth/sign-out': ['account'],
    'GET /me': ['account'],
    'POST /devices': ['account', body({ pushToken: 'device' })],
    'GET /unanswered': ['staff'],
    'POST /unanswered/dismiss': ['staff', body({ ids: [shop.passkey.id] })],
    'GET /guests': ['owner', { query: { search: 'nobody' } }],
    'POST /guests/erase': ['owner', body({ key: 'nobody' })],
    'POST /alerts/test': ['staff'],
    'GET /alerts/test': ['staff'],

    'POST /stores': [
      'account',
      body({ ...name, timeZone: 'UTC', capacity: 9, hours: store.hours }),
    ],
    'GET /stores/{id}': ['staff', at(store)],
    'GET /stores/{id}/status': ['staff', at(store)],
    'PATCH /stores/{id}': ['owner', at(store, { capacity: 30 })],
    'DELETE /stores/{id}': ['owner', at(store, name)],
    'GET /stores/{id}/time-zone-impact': [
      'owner',
      { ...at(store), query: { timeZone: 'Asia/Tokyo' } },
    ],
    'GET /stores/{id}/booked-days': ['owner', at(store)],
    'PUT /stores/{id}/pause': ['staff', at(store, { minutes: 15 })],
    'DELETE /stores/{id}/pause': ['staff', at(store)],
    'POST /stores/{id}/rotate-queue-code': ['owner', at(store)],
    'GET /holidays': ['staff'],
    'POST /holidays': ['owner', body({ startDate: '2027-06-01', endDate: '2027-06-01' })],
    'PATCH /holidays/{id}': ['owner', at(holiday, { note: 'May Day' })],
    'DELETE /holidays/{id}': ['owner', at(holiday)],

    'GET /invites': ['owner'],
    'POST /invites': ['owner', body({ email })],
    'PATCH /invites/{id}': ['owner', at(invite, {})],
    'DELETE /invites/{id}': ['owner', at(invite)],
    'POST /invites/accept': ['own account', body({ inviteId: invite.id })],
    'GET /members': ['owner'],
    'POST /members': ['own account', body({ inviteId: invite.id })],
    'POST /members/leave': ['staff'],
    'PATCH /members/{id}': ['owner', at(shop.colleague.member, { role: 'owner' })],
    'DELETE /members/{id}': ['owner', at(shop.colleague.member)],

    'GET /categories': ['staff'],
    'POST /categories': ['owner', body(name)],
    'PATCH /categories/{id}': ['owner', at(category, { name: 'Soups' })],
    'DELETE /categories/{id}': ['owner', at(category)],
    'PUT /categories/sequence': ['owner', body({ ids: [category.id] })],
    'PUT /categories/{id}/sequence': ['owner', at(category, { ids: [dish.id] })],
    'PUT /categories/{id}/on-sale': ['owner', at(category, { onSale: true })],
    'GET /menu-items': ['staff'],
    'GET /menu-items/{id}': ['staff', at(dish)],
    'POST /menu-items': [
      'owner',
      body({ ...name, categoryId: category.id, priceCents: 1, channels: ['takeout'] }),
    ],
    'PATCH /menu-items/{id}': ['staff', at(dish, { stock: 50 })],
    'DELETE /menu-items/{id}': ['owner', at(dish)],
    'POST /menu-items/{id}/duplicate': ['owner', at(dish)],
    'GET /menu-items.csv': ['owner'],
    'POST /menu-imports/preview': ['owner', body(menuForm('Dish,Price\nCongee,5'))],
    'POST /menu-imports': [
      'owner',
      body({ dishes: [{ ...name, category: 'Sides', priceCents: 1 }] }),
    ],
    'GET /option-groups': ['staff'],
    'POST /option-groups': [
      'owner',
      body({ ...name, minChoices: 0, maxChoices: 1, choices: [{ ...name, priceCents: 0 }] }),
    ],
    'PATCH /option-groups/{id}': ['owner', at(group, name)],
    'DELETE /option-groups/{id}': ['owner', at(group)],
    'PATCH /option-groups/{id}/choices/{choiceId}': [
      'staff',
      { params: { id: group.id, choiceId: group.choices[0].id }, body: { onSale: false } },
    ],
    'POST /media': ['owner', body(smallPhoto)],
    'GET /media/{id}': ['public', at({ id: shop.photo.url.slice('/media/'.length) })],
    'GET /announcements': ['staff'],
    'POST /announcements': ['owner', body({ title: 'Closed on Monday' })],
    'PATCH /announcements/{id}': ['owner', at(shop.announcement, { body: 'With ginger.' })],
    'DELETE /announcements/{id}': ['owner', at(shop.announcement)],

    'GET /orders': ['staff'],
    'GET /orders/search': ['staff', { query: { number: '1' } }],
    'GET /orders/{id}': ['staff', at(round)],
    'POST /orders': ['staff', body(cart)],
    'POST /orders/scan': ['staff', body({ code: pickupCode })],
    'POST /orders/{id}/transition': [
      'staff',
      at(round, { expectedState: 'new', next: 'accepted' }),
    ],
    'POST /orders/{id}/checkout': ['staff', at(round, { expectedState: 'ready' })],
    'POST /orders/{id}/remove-line': ['staff', at(round, { lineNo: 2, reason: 'Spilled' })],
    'PATCH /orders/{id}': ['staff', at(round, { phone: '555 0100' })],
    'POST /orders/{id}/add-lines': ['staff', at(round, { lines: [line(dish)] })],
    'PATCH /orders/{id}/lines/{lineNo}': [
      'staff',
      { params: { id: round.id, lineNo: 1 }, body: { qty: 5, note: 'Mild' } },
    ],
    'POST /orders/{id}/mark-lines': ['staff', at(round, { lineNos: [1], state: 'held' })],
    'POST /orders/{id}/seen': ['staff', at(round, { changeIds: [round.id] })],
    'POST /orders/{id}/move': ['staff', at(round, { toTableId: shop.freeTable.id })],
    'POST /orders/{id}/new-party': ['staff', at(round)],
    'POST /orders/{id}/undo': ['staff', at(round, { expectedState: 'accepted' })],
    'GET /orders/{id}/bill': ['staff', at(round)],
    'GET /bills': ['staff'],
    'GET /bills/{id}': ['staff', at(bill)],
    'POST /bills/{id}/discount': ['staff', at(bill, { percent: 10, reason: 'Regular' })],
    'POST /bills/{id}/comp': ['staff', at(bill, { ...portion, qty: 0, reason: 'Came cold' })],
    'POST /bills/{id}/split': ['staff', at(bill, { lines: [portion] })],
    'POST /bills/{id}/merge': ['staff', at(bill, { intoBillId: bill.id })],
    'POST /bills/{id}/checkout': ['staff', at(bill, { expectedTotalCents: 1 })],
    'POST /bills/{id}/reopen': ['staff', at(bill, { reason: 'Wrong table' })],
    'GET /sittings': ['staff'],
    'GET /sittings/{id}': ['staff', at(sitting)],
    'POST /sittings': ['staff', body({ tableIds: [table.id] })],
    'PATCH /sittings/{id}': ['staff', at(sitting, { guests: 3 })],
    'POST /sittings/{id}/move': ['staff', at(sitting, { tableIds: [table.id] })],
    'POST /sittings/{id}/merge': ['staff', at(sitting, { intoSittingId: sitting.id })],
    'POST /sittings/{id}/leave': ['staff', at(sitting, {})],
    'POST /sittings/{id}/undo': ['staff', at(sitting, {})],
    'GET /tables': ['staff'],
    'POST /tables': ['owner', body(name)],
    'POST /tables/range': ['owner', body({ from: 3, to: 4 })],
    'PATCH /tables/{id}': ['owner', at(table, { name: 'Window' })],
    'DELETE /tables/{id}': ['owner', at(table)],
    'POST /tables/{id}/rotate-code': ['owner', at(table)],
    'POST /tables/{id}/move': ['staff', at(table, { toTableId: shop.freeTable.id })],
    'POST /tables/{id}/checkout': ['staff', at(table, { orderIds: [round.id] })],
    'POST /tables/{id}/free': ['staff', at(table)],

    'GET /queue-tickets': ['staff'],
    'GET /queue-tickets/{id}': ['staff', at(ticket)],
    'GET /queue-tickets/{id}/bill': ['staff', at(ticket)],
    'POST /queue-tickets': ['staff', body({ partySize: 2 })],
    'PATCH /queue-tickets/{id}': ['staff', at(ticket, { partySize: 3 })],
    'POST /queue-tickets/call-next': ['staff', body({})],
    'POST /queue-tickets/{id}/call-again': ['staff', at(ticket, { expectedCalls: 1 })],
    'POST /queue-tickets/{id}/transition': [
      'staff',
      at(ticket, { expectedState: 'called', next: 'served' }),
    ],
    'POST /queue-tickets/{id}/undo': ['staff', at(ticket, { expectedState: 'served' })],
    'GET /room-outlook': ['staff'],
    'PUT /queue-tickets/{id}/spend': [
      'staff',
      at(ticket, { spendCents: 900, expectedSpendCents: null }),
    ],
    'GET /displays': ['owner'],
    'POST /displays': ['owner', body(name)],
    'DELETE /displays/{id}': ['owner', at(shop.display)],
    'GET /display': ['display'],
    'GET /reports/sales': ['staff'],
    'GET /reports/sales.csv': ['staff'],
    'GET /reports/bills.csv': ['staff'],
    'GET /reports/queue-spend': ['staff'],
    'GET /reports/queue-spend.csv': ['staff'],
    'GET /reports/usual-spend': ['staff'],
    'GET /history': ['staff'],
    'GET /reservations': ['staff'],
    'GET /reservations/pending': ['staff'],
    'POST /reservations': ['staff', body({ ...name, partySize: 2, at: reservation.at })],
    'PATCH /reservations/{id}': ['staff', at(reservation, { partySize: 3 })],
    'POST /reservations/{id}/undo': ['staff', at(reservation, { expectedState: 'accepted' })],
    'POST /reservations/{id}/transition': [
      'staff',
      at(reservation, { expectedState: 'pending', next: 'accepted' }),
    ],

    'POST /customer/sessions': ['public', body({})],
    'PUT /customer/push-token': ['customer', body({ pushToken: 'phone' })],
    'GET /customer/stores/{id}': ['public', at(store)],
    'GET /customer/stores/{id}/menu': ['public', at(store)],
    'GET /customer/stores/{id}/announcements': ['public', at(store)],
    'PUT /customer/stores/{id}/subscription': ['customer', at(store)],
    'DELETE /customer/stores/{id}/subscription': ['customer', at(store)],
    'POST /customer/stores/{id}/orders': ['customer', at(store, cart)],
    'POST /customer/stores/{id}/queue-tickets': [
      'customer',
      at(store, { code: shop.queueCode, partySize: 2 }),
    ],
    'POST /customer/stores/{id}/reservations': [
      'customer',
      at(store, { ...name, partySize: 2, at: reservation.at }),
    ],
    'GET /customer/pushes': ['customer'],
    'GET /customer/orders/{id}': ['own record', at(round)],
    'GET /customer/orders/{id}/bill': ['own record', at(round)],
    'POST /customer/orders/{id}/cancel': ['own record', at(round)],
    'GET /customer/queue-tickets/{id}': ['own record', at(ticket)],
    'POST /customer/queue-tickets/{id}/cancel': ['own record', at(ticket)],
    'GET /customer/reservations/{id}': ['own record', at(reservation)],
    'POST /customer/reservations/{id}/cancel': ['own record', at(reservation)],
  };
}
