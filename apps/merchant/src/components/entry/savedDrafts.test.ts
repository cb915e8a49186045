import { MINUTE } from '@roq/domain';
import { aSitting } from '@test/records';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { addLine, emptyDraft, type Draft } from './draft';
import { dropOldDrafts, savedDraft, saveDraft, slotAt } from './savedDrafts';

const tea = { itemId: 'tea', name: 'Tea', quotedCents: 350, qty: 1, optionIds: [], note: '' };
const at = (tableId: string, sittingId: string | null = null) => ({ tableId, sittingId });
const offeredAt = (seat) => savedDraft(slotAt(seat)) !== undefined;

function begin(seat, more: Partial<Draft> = {}) {
  saveDraft(slotAt(seat), { ...addLine(emptyDraft('dine_in', seat), tea), ...more });
}

function seated(...parties: object[]) {
  queryClient.setQueryData(keys.list('sitting'), parties.map(aSitting));
}

function after(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * MINUTE);
}

beforeEach(() => {
  jest.useFakeTimers();
  after(24 * 60);
  dropOldDrafts();
});

it('follows its party to another table, and is not offered to the next one', () => {
  begin(at('2', 'first'));
  seated({ id: 'first', tableIds: ['5'] }, { id: 'next', tableIds: ['2'], openedByOrder: true });
  expect([at('5', 'first'), at('2', 'next')].map(offeredAt)).toEqual([true, false]);
  seated();
  expect([at('2'), at('5')].map(offeredAt)).toEqual([false, false]);
});

it('follows its party into the one that it joins', () => {
  begin(at('2', 'first'));
  const steps = [{ kind: 'joined', before: { tableIds: ['3'], joined: { sittingId: 'first' } } }];
  seated({ id: 'both', tableIds: ['2', '3'], steps });
  expect(offeredAt(at('3', 'both'))).toBe(true);
});

it('is forgotten by the next day', () => {
  begin(at('2', 'first'));
  after(13 * 60);
  expect(offeredAt(at('2', 'first'))).toBe(false);
});

describe('begun at a free table', () => {
  it('goes to the party that an order opens there, and leaves with it', () => {
    begin(at('2'));
    seated({ id: 'first', tableIds: ['2'], openedByOrder: true });
    expect(offeredAt(at('2', 'first'))).toBe(true);
    seated();
    expect(offeredAt(at('2'))).toBe(false);
  });

  it('is not offered to a party that is shown to the table', () => {
    begin(at('2'));
    seated({ id: 'queued', tableIds: ['2'], openedByOrder: false });
    expect(offeredAt(at('2', 'queued'))).toBe(false);
  });

  it('lapses after half an hour, unless the kitchen may have it', () => {
    begin(at('2'));
    begin(at('3'), { attempt: { key: 'key', body: {} as never } });
    after(31);
    expect([at('2'), at('3')].map(offeredAt)).toEqual([false, true]);
  });
});

it('opens a draft that the first release left under its table', () => {
  jest.isolateModules(() => {
    const texts = { tableName: '', customerName: '', deliveryAddress: '', note: 'Quick' };
    const draft = { ...texts, channel: 'dine_in', tableId: '2', lines: [tea], attempt: null };
    const stored = { version: 0, state: { 2: { draft, savedAt: Date.now() } } };
    jest
      .requireActual('@/device/storage')
      .accountStorage.set('orderDrafts', JSON.stringify(stored));
    const drafts = jest.requireActual('./savedDrafts');
    expect(drafts.savedDraft(drafts.slotAt(at('2')))).toMatchObject({ ...draft, phone: '' });
  });
});
