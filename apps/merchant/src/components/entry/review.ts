// A draft held against the live menu: what it costs now, and what must be put right before sending.
import {
  addLinesSchema,
  portionsByItem,
  priceCart,
  Refusal,
  staffOrderRequestSchema,
  totalOf,
  type Channel,
  type MenuIndex,
  type OrderRequest,
  type PricedLine,
} from '@roq/domain';
import { choicesOf, groupsOf } from './choices';
import { additionOf, requestOf, staffLineOf, type Draft, type DraftLine } from './draft';

export interface ReviewedLine extends DraftLine {
  priceCents: number;
  optionNames: string[];
  /** Why the line cannot be ordered as it stands. */
  problem: string | null;
  /** The problem is the count: some portions are left, but fewer. */
  tooMany?: boolean;
}

export interface Review {
  lines: ReviewedLine[];
  /** Of the lines that can be ordered. */
  totalCents: number;
  /** By the request's field. */
  fieldErrors: Partial<Record<string, string>>;
  sendable: boolean;
  /** Some price is no longer the one that the guest was told. */
  repriced: boolean;
}

/** `portions` counts the dish over the whole draft, since its lines share one stock. */
export function reviewLine(
  line: DraftLine,
  channel: Channel,
  menu: MenuIndex,
  portions = line.qty,
): ReviewedLine {
  const choices = choicesOf(line.optionIds, groupsOf(line.itemId, menu));
  const optionNames = choices.map((choice) => choice.name);
  try {
    const [priced] = priceCart([{ ...staffLineOf(line, channel), qty: portions }], channel, menu);
    const { name, priceCents } = priced as PricedLine;
    return { ...line, name, priceCents, optionNames, problem: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [short] = (error.details?.items ?? []) as { left: number }[];
    const tooMany = Boolean(short?.left);
    return { ...line, priceCents: line.quotedCents, optionNames, problem: error.message, tooMany };
  }
}

interface Circumstances {
  /** Its lines go on an order that exists, which needs no table or address. */
  adding?: boolean;
  needsTable?: boolean;
  overdue?: boolean;
}

function fieldErrorsOf(
  request: OrderRequest,
  { adding, needsTable, overdue }: Circumstances,
): Review['fieldErrors'] {
  const { error } = adding
    ? addLinesSchema.safeParse(additionOf(request))
    : staffOrderRequestSchema.safeParse(request);
  return {
    ...Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    ...(needsTable && { tableId: 'Choose a table.' }),
    ...(overdue && { dueAt: 'That time has passed.' }),
  };
}

export function reviewDraft(
  draft: Draft,
  menu: MenuIndex,
  circumstances: Circumstances = {},
): Review {
  const portions = portionsByItem(draft.lines);
  const lines = draft.lines.map((line) => {
    const reviewed = reviewLine(line, draft.channel, menu, portions.get(line.itemId ?? ''));
    // The kitchen may already have an attempt, whatever the menu has said since.
    return draft.attempt ? { ...reviewed, priceCents: line.quotedCents, problem: null } : reviewed;
  });
  const sound = lines.filter((line) => line.problem === null);
  const totalCents = totalOf(sound);

  const fieldErrors = draft.attempt
    ? {}
    : fieldErrorsOf(requestOf(draft, totalCents), circumstances);

  return {
    lines,
    totalCents,
    fieldErrors,
    sendable: sound.length === lines.length && Object.keys(fieldErrors).length === 0,
    repriced: sound.some((line) => line.priceCents !== line.quotedCents),
  };
}
