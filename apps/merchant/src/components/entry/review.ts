// A draft held against the live menu: what it costs now, and what must be put right before sending.
import {
  portionsByItem,
  priceCart,
  Refusal,
  staffOrderRequestSchema,
  totalOf,
  type Channel,
  type MenuIndex,
} from '@roq/domain';
import { requestOf, type Draft, type DraftLine } from './draft';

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
  const optionNames = (menu.items.get(line.itemId)?.optionGroupIds ?? [])
    .flatMap((id) => menu.optionGroups.get(id)?.choices ?? [])
    .filter((choice) => line.optionIds.includes(choice.id))
    .map((choice) => choice.name);
  try {
    const [priced] = priceCart([{ ...line, qty: portions }], channel, menu);
    return { ...line, ...priced, qty: line.qty, optionNames, problem: null } as ReviewedLine;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [short] = (error.details?.items ?? []) as { left: number }[];
    const tooMany = Boolean(short?.left);
    return { ...line, priceCents: line.quotedCents, optionNames, problem: error.message, tooMany };
  }
}

export function reviewDraft(draft: Draft, menu: MenuIndex, tableIds: string[]): Review {
  const portions = portionsByItem(draft.lines);
  const lines = draft.lines.map((line) => {
    const reviewed = reviewLine(line, draft.channel, menu, portions.get(line.itemId));
    // The kitchen may already have an attempt, whatever the menu has said since.
    return draft.attempt ? { ...reviewed, priceCents: line.quotedCents, problem: null } : reviewed;
  });
  const sound = lines.filter((line) => line.problem === null);
  const totalCents = totalOf(sound);

  const issues = staffOrderRequestSchema.safeParse(requestOf(draft, totalCents)).error?.issues;
  const fieldErrors: Review['fieldErrors'] = Object.fromEntries(
    (issues ?? []).map(({ path, message }) => [path[0], message]),
  );
  const needsTable = draft.channel === 'dine_in' && (draft.tableId !== null || tableIds.length > 0);
  if (needsTable && !tableIds.includes(draft.tableId ?? ''))
    fieldErrors.tableId = 'Choose a table.';

  return {
    lines,
    totalCents,
    fieldErrors,
    sendable: sound.length === lines.length && Object.keys(fieldErrors).length === 0,
    repriced: sound.some((line) => line.priceCents !== line.quotedCents),
  };
}
