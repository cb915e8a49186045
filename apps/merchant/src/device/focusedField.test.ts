import { Platform, TextInput } from 'react-native';
import { revealFocusedField } from './focusedField';

test.each([
  ['below the shrunken scroller', 620, true, 200 + 220 + 16],
  ['in view', 390, true, undefined],
  ['outside the scroller', 620, false, undefined],
])('a focused field %s', (_where, bottom, inside, offset) => {
  const field: any = { getBoundingClientRect: () => ({ bottom }) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const scroller = {
    scrollTop: 200,
    contains: () => inside,
    getBoundingClientRect: () => ({ bottom: 400 }),
    scrollTo: jest.fn(),
  };
  revealFocusedField({ currentTarget: scroller } as any);
  expect(scroller.scrollTo.mock.lastCall?.[0].y).toBe(Platform.OS === 'ios' ? offset : undefined);
});
