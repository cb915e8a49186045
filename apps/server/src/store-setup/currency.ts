import { countOf, formatAmount, maxPriceCents, Refusal, sameAmountIn } from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { saveDish } from '../menu/dishes';

async function hasTakings(reader: StoreReader): Promise<boolean> {
  const found = await Promise.all([
    reader.from('order').select('id').limit(1).execute(),
    reader.from('ticket').select('id').where('spendCents', 'is not', null).limit(1).execute(),
  ]);
  return found.flat().length > 0;
}

/** Keeps each price as it was typed, which in minor units is another number: 12.00 becomes ¥12. */
export async function reprice(writer: StoreWriter, currency: string): Promise<void> {
  if (await hasTakings(writer)) {
    throw new Refusal(
      'currency_fixed',
      'The currency cannot change once there is an order or a spend.',
    );
  }
  const former = writer.store.currency;
  const priceOf = ({ priceCents }: { priceCents: number }): number =>
    sameAmountIn(priceCents, former, currency);
  const [dishes, groups] = await Promise.all([writer.all('menuItem'), writer.all('optionGroup')]);

  const { charges } = writer.store;
  const fee = { name: 'Delivery', priceCents: charges.deliveryFeeCents };

  const [misfit, ...others] = [...dishes, ...groups.flatMap(({ choices }) => choices), fee].filter(
    (each) => !Number.isInteger(priceOf(each)) || priceOf(each) > maxPriceCents(currency),
  );
  if (misfit) {
    const more = others.length > 0 ? `, and ${countOf(others.length, 'other')} like it` : '';
    throw new Refusal(
      'prices_do_not_fit',
      `${misfit.name} costs ${formatAmount(misfit.priceCents, former)}, which is not possible in ${currency}. Change that price first${more}.`,
    );
  }

  const moves = (each: { priceCents: number }): boolean => priceOf(each) !== each.priceCents;
  if (moves(fee)) writer.updateStore({ charges: { ...charges, deliveryFeeCents: priceOf(fee) } });
  for (const dish of dishes.filter(moves)) saveDish(writer, dish, { priceCents: priceOf(dish) });
  for (const group of groups.filter(({ choices }) => choices.some(moves))) {
    const choices = group.choices.map((choice) => ({ ...choice, priceCents: priceOf(choice) }));
    writer.update('optionGroup', group, { choices });
  }
}
