// Dishes that are off until the next opening day.
import { changeAvailability, closedReason, isoOf, nextOpening, nextOpeningDay } from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import type { Services } from '../services';
import { calendarOf } from '../stores/opening';
import { saveDish } from './dishes';
import { UsedUpGroups } from './used-up';

/** Call it after any change to the store's hours, time zone or holidays. */
export async function rescheduleReturns(writer: StoreWriter): Promise<void> {
  const resting = await writer
    .select('menuItem')
    .select('restingSince')
    .where('backOnSaleAt', 'is not', null)
    .execute();
  if (resting.length === 0) return;
  const { now } = writer;
  const calendar = await calendarOf(writer);
  const soonest = closedReason(calendar, now) ? nextOpening(calendar, now) : now;
  for (const dish of resting) {
    const due = nextOpeningDay(calendar, Date.parse(dish.restingSince ?? dish.updatedAt));
    const back = due !== null && due <= now ? soonest : due;
    if (back === null || isoOf(back) === dish.backOnSaleAt) continue;
    saveDish(writer, dish, { backOnSaleAt: isoOf(back) });
  }
}

export async function putDishesBackOnSale({ database, clock }: Services): Promise<void> {
  const stores = await database.everyStore
    .selectFrom('menu_items')
    .select('storeId')
    .distinct()
    .where('backOnSaleAt', '<=', isoOf(clock.now()))
    .execute();
  await database.writeEach(stores, async (writer) => {
    const due = await writer
      .select('menuItem')
      .select('countedForReturn')
      .where('backOnSaleAt', '<=', writer.at)
      .execute();
    const usedUp = await UsedUpGroups.among(writer, due);
    for (const dish of due) {
      const stock = dish.countedForReturn ? undefined : null;
      saveDish(writer, dish, usedUp.allow(dish, changeAvailability(dish, { onSale: true, stock })));
    }
  });
}
