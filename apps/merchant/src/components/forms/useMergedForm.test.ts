import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useMergedForm } from './useMergedForm';

const schema = z.object({ name: z.string(), price: z.string() });
const soup = { name: 'Soup', price: '9.00' };

async function editPrice(price) {
  const hook = await renderHook((theirs) => useMergedForm(theirs, schema), { initialProps: soup });
  await act(() => hook.result.current.form.setValue('price', price));
  return hook;
}

test('an untouched field follows another device, and a typed one stays', async () => {
  const { result, rerender } = await editPrice('10');
  await rerender({ ...soup, name: 'Broth' });
  expect(result.current.values).toEqual({ name: 'Broth', price: '10' });
  expect(result.current.clashing).toBeUndefined();
  expect(result.current.dirty).toBe(true);
});

test.each([
  ['mine', '10', true],
  ['theirs', '11.00', false],
])('a field changed in both places clashes until %s is kept', async (keep, price, dirty) => {
  const { result, rerender } = await editPrice('10');
  await rerender({ name: 'Broth', price: '11.00' });
  expect(result.current.clashing).toBe('price');
  expect(result.current.values).toEqual({ name: 'Broth', price: '10' });

  await act(() => result.current.settle('price', keep));
  expect(result.current).toMatchObject({ values: { price }, dirty, clashing: undefined });
});

test('a settled field clashes again when it changes again', async () => {
  const { result, rerender } = await editPrice('10');
  await rerender({ ...soup, price: '11.00' });
  await act(() => result.current.settle('price', 'mine'));
  await rerender({ ...soup, price: '12.00' });
  expect(result.current.clashing).toBe('price');
});

test('the same change in both places is no clash', async () => {
  const { result, rerender } = await editPrice('11.00');
  await rerender({ ...soup, price: '11.00' });
  expect(result.current).toMatchObject({ dirty: false, clashing: undefined });
});
