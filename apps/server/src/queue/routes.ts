import { alreadyUpdated, isInLine, routes } from '@roq/domain';
import { billOfTicket, recordSpend } from '../bills/spend';
import { changeOwnRecord, ownRecord } from '../db/own-record';
import { bearerToken } from '../http/bearer';
import type { Endpoints } from '../http/endpoints';
import type { Services } from '../services';
import { originOf, requireWithinCaps } from '../unanswered/caps';
import { callAgain, callNext, moveTicket } from './calling';
import { addDisplay, revokeDisplay } from './displays';
import { readOutlook } from './forecast';
import { customerTicketOf, listTickets, readBoard, readCustomerTicket, readLine } from './line';
import { skip } from './steps';
import { correctParty, requireQueueCode, takeTicket } from './tickets';
import { undoTicket } from './undo';

export function queueRoutes(api: Endpoints, services: Services): void {
  const { database } = services;
  const { tickets, displays, customer } = routes;

  api.read(tickets.list, (reader, { query }) => listTickets(reader, query.cursor));
  api.read(tickets.get, (reader, { params }) => reader.find('ticket', params.id));
  api.read(tickets.bill, (reader, { params }) => billOfTicket(reader, params.id));
  api.write(tickets.create, (writer, { body }) => takeTicket(writer, body));
  api.write(tickets.update, (writer, { params, body }) => correctParty(writer, params.id, body));
  api.write(tickets.callNext, (writer, { body }) => callNext(writer, body));
  api.write(tickets.callAgain, (writer, { params, body }) =>
    callAgain(writer, params.id, body.expectedCalls),
  );
  api.write(tickets.transition, (writer, { params, body }) => moveTicket(writer, params.id, body));
  api.write(tickets.undo, (writer, { params, body }) => undoTicket(writer, params.id, body));
  api.read(tickets.outlook, readOutlook);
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

  api.on(customer.takeTicket, ({ caller, params, body, attempt, request }) =>
    api.writeOnce(params.id, attempt, async (writer) => {
      requireQueueCode(writer, body.code);
      const ticket = await takeTicket(writer, body, caller);
      await requireWithinCaps(writer, originOf(services, { caller, request }), 'ticket', ticket);
      return readCustomerTicket(writer, ticket);
    }),
  );
  api.on(customer.ticket, async (call) => {
    const ticket = await ownRecord(database, 'ticket', call);
    return readCustomerTicket(await database.readStore(ticket.storeId), ticket);
  });
  api.on(customer.leaveLine, (call) =>
    changeOwnRecord(database, 'ticket', call, async (writer, ticket) => {
      if (!isInLine(ticket)) throw alreadyUpdated(customerTicketOf(ticket));
      return customerTicketOf(await skip(writer, ticket, 'left'));
    }),
  );
}
