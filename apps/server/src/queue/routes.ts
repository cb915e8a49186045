import { alreadyUpdated, isInLine, routes } from '@roq/domain';
import { billOfTicket, recordSpend } from '../bills/spend';
import { changeOwnRecord, ownRecord } from '../db/own-record';
import { bearerToken } from '../http/bearer';
import type { Endpoints } from '../http/endpoints';
import type { Services } from '../services';
import { callAgain, callNext, moveTicket, skip } from './calling';
import { addDisplay, revokeDisplay } from './displays';
import { customerTicketOf, listTickets, readBoard, readLine } from './line';
import { correctParty, requireQueueCode, takeTicket } from './tickets';

const OUT_OF_LINE = { waiting: [], pace: null };

export function queueRoutes(api: Endpoints, { database }: Services): void {
  const { tickets, displays, customer } = routes;

  api.read(tickets.list, (reader, { query }) => listTickets(reader, query.cursor));
  api.read(tickets.get, (reader, { params }) => reader.find('ticket', params.id));
  api.read(tickets.bill, (reader, { params }) => billOfTicket(reader, params.id));
  api.write(tickets.create, async (writer, { body }) => (await takeTicket(writer, body)).ticket);
  api.write(tickets.update, (writer, { params, body }) => correctParty(writer, params.id, body));
  api.write(tickets.callNext, (writer, { body }) => callNext(writer, body.maxPartySize));
  api.write(tickets.callAgain, (writer, { params, body }) =>
    callAgain(writer, params.id, body.expectedCalls),
  );
  api.write(tickets.transition, (writer, { params, body }) => moveTicket(writer, params.id, body));
  api.write(tickets.setSpend, (writer, { params, body }) => recordSpend(writer, params.id, body));

  api.list(displays.list, 'display');
  api.on(displays.create, ({ caller, body, request, attempt }) =>
    database.writeStore(caller.store.id, (writer) =>
      addDisplay(writer, body.name, bearerToken(request), attempt),
    ),
  );
  api.write(displays.remove, (writer, { params }) => revokeDisplay(writer, params.id));
  api.on(displays.board, async ({ caller }) => {
    const reader = await database.readStore(caller.storeId);
    return readBoard(reader, await readLine(reader));
  });

  api.on(customer.takeTicket, ({ caller, params, body, attempt }) =>
    api.writeOnce(params.id, attempt, async (writer) => {
      requireQueueCode(writer, body.code);
      const { ticket, line } = await takeTicket(writer, body, caller);
      return customerTicketOf(ticket, line);
    }),
  );
  api.on(customer.ticket, async (call) => {
    const ticket = await ownRecord(database, 'ticket', call);
    return customerTicketOf(ticket, await readLine(await database.readStore(ticket.storeId)));
  });
  api.on(customer.leaveLine, (call) =>
    changeOwnRecord(database, 'ticket', call, async (writer, ticket) => {
      if (!isInLine(ticket)) throw alreadyUpdated(customerTicketOf(ticket, OUT_OF_LINE));
      return customerTicketOf(await skip(writer, ticket, 'left'), OUT_OF_LINE);
    }),
  );
}
