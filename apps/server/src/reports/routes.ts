import { Refusal, reportRangeProblem, routes, type DateRange, type Role } from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import { sendCsv } from '../http/csv';
import type { Endpoints } from '../http/endpoints';
import { billsCsv, salesCsv, spendCsv } from './exports';
import { salesReport } from './sales-report';
import { spendReport, usualSpendPerGuest } from './spend-report';

/** After midnight "today" can mean the service that is running or the date, so staff get either. */
function allowedRange(
  { serviceDate, today }: StoreReader,
  role: Role,
  query: Partial<DateRange>,
): DateRange {
  const { to = serviceDate, from = to } = query;
  const problem = reportRangeProblem({ from, to });
  if (problem) throw new Refusal('invalid_request', problem);
  if (role !== 'owner' && (from < serviceDate || to > today)) {
    throw new Refusal('forbidden', "Staff can see today's report only.");
  }
  return { from, to };
}

export function reportRoutes(api: Endpoints): void {
  const { reports } = routes;

  api.read(reports.sales, (reader, { caller: { member }, query }) =>
    salesReport(reader, allowedRange(reader, member.role, query), {
      compare: member.role === 'owner',
      listed: query.takenOff,
    }),
  );
  api.read(reports.queueSpend, (reader, { caller: { member }, query }) =>
    spendReport(reader, allowedRange(reader, member.role, query), {
      compare: member.role === 'owner',
    }),
  );
  api.read(reports.usualSpend, async (reader) => ({
    perGuestCents: await usualSpendPerGuest(reader),
  }));

  for (const [route, name, write] of [
    [reports.salesCsv, 'sales', salesCsv],
    [reports.billsCsv, 'bills', billsCsv],
    [reports.queueSpendCsv, 'queue-spend', spendCsv],
  ] as const) {
    api.read(route, async (reader, { caller, query, reply }) => {
      const range = allowedRange(reader, caller.member.role, query);
      return sendCsv(reply, `${name}-${range.from}-to-${range.to}.csv`, write(reader, range));
    });
  }
}
