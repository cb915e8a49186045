import { renderApp } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

function resize(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  return act(async () => Dimensions.set({ window: size, screen: size }));
}

const orientations = () =>
  screen.container
    .queryAll(({ props }) => props.screenOrientation)
    .map(({ props }) => props.screenOrientation);

test('a phone stays upright however it is held, and a tablet turns', async () => {
  await resize(932, 430);
  await renderApp('/more');
  expect(orientations()).toEqual(['portrait_up']);
  await resize(600, 960);
  expect(orientations()).toEqual(['default']);
});
