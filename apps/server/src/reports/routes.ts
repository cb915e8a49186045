import { Readable } from 'node:stream';
import { Refusal, reportRangeProblem, routes, type DateRange, type Role } from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import type { Endpoints } from '../http/endpoints';
import { spendCsv } from './spend-csv';
import { spendReport, usualSpendPerGuest } from './spend-report';

function allowedRange({ today }: StoreReader, role: Role, query: Partial<DateRange>): DateRange {
  const { to = today, from = to } = query;
  const problem = reportRangeProblem({ from, to });
  if (problem) throw new Refusal('invalid_request', problem);
  if (role !== 'owner' && (from !== today || to !== today)) {
    throw new Refusal('forbidden', "Staff can see today's report only.");
  }
  return { from, to };
}

export function reportRoutes(api: Endpoints): void {
  const { reports } = routes;

  api.read(reports.queueSpend, async (reader, { caller: { member }, query }) => {
    const report = await spendReport(reader, allowedRange(reader, member.role, query));
    return member.role === 'owner' ? report : { ...report, previous: null };
  });
  api.read(reports.queueSpendCsv, async (reader, { caller, query, reply }) => {
    const range = allowedRange(reader, caller.member.role, query);
    return reply
      .type('text/csv; charset=utf-8')
      .header(
        'Content-Disposition',
        `attachment; filename="queue-spend-${range.from}-to-${range.to}.csv"`,
      )
      .send(Readable.from(spendCsv(reader, range), { objectMode: false }));
  });
  api.read(reports.usualSpend, async (reader) => ({
    perGuestCents: await usualSpendPerGuest(reader),
  }));
}
