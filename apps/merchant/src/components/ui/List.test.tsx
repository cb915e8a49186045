import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const listOf = (names: string[]) => (
  <List data={names} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a row that reports its size after it has left breaks nothing', async () => {
  await render(listOf(['Ana', 'Ben']));
  const { onLayout } = screen.getByText('Ben').parent.props;
  await screen.rerender(listOf(['Ana']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
});
