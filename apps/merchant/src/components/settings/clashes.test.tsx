import { alreadyUpdated, Refusal, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { aMe, aStore } from '@test/records';
import { pass, renderApp, tap } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

test('hours that another device saved first are shown before they can be replaced', async () => {
  const everyDay = (close) =>
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ open: '10:00', close, weekday }));
  let store = aStore({ hours: everyDay('20:00') });
  server.on(routes.auth.me, () => ({ ...aMe(), store }));
  server.on(routes.stores.update, ({ body: { hours } }) => {
    if (store.version === 2) return aStore({ hours, version: 3 });
    store = aStore({ hours: everyDay('22:00'), version: 2 });
    throw alreadyUpdated(store);
  });
  await renderApp('/settings/hours');
  await tap('Every day: add a second span');
  await tap('Save');
  expect(screen.getByText('Theirs: Every day 10:00–22:00')).toBeOnTheScreen();
  await tap('Keep mine');
  await tap('Save');
  expect(server.sentTo(routes.stores.update).map(({ body }) => body.expected)).toEqual([
    { hours: everyDay('20:00') },
    { hours: everyDay('22:00') },
  ]);
});

test('a holiday counts its bookings, and its save names the note that it replaces', async () => {
  const dates = { startDate: '2099-03-10', endDate: '2099-03-11' };
  server.on(routes.holidays.list, () => page([{ ...dates, id: 'h', version: 1, note: 'Spring' }]));
  server.on(routes.stores.bookedDays, () => ({
    days: ['10', '11', '12'].map((day) => ({ date: `2099-03-${day}`, bookings: 2 })),
  }));
  await renderApp('/settings/holidays');
  await screen.findByText('Spring · 4 bookings');
  await tap(/Spring/);
  await fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Repairs');
  await tap('Save');
  expect(server.sentTo(routes.holidays.update)[0].body).toEqual({
    note: 'Repairs',
    expected: { note: 'Spring' },
  });
});

test("an announcement's save names the text that it replaces", async () => {
  const fields = {
    title: 'News',
    body: 'Soup',
    startsOn: '2027-01-08',
    endsOn: null,
    photoUrl: null,
  };
  const news = { ...fields, id: 'news', version: 1, published: false, sentAt: null };
  server.on(routes.announcements.list, () => page([news]));
  await renderApp('/announcements/news');
  await fireEvent.changeText(screen.getByLabelText('Text'), 'Stew');
  await pass(50);
  await tap('Save');
  expect(server.sentTo(routes.announcements.update)[0].body).toEqual({
    body: 'Stew',
    expected: { body: 'Soup' },
  });
});

test('a lost answer and a touched text make one announcement, with the later text', async () => {
  let first;
  server.on(routes.announcements.create, ({ body }) => {
    if (first) throw new Refusal('idempotency_mismatch', 'Used before.', { first });
    first = { ...body, id: 'news', version: 1, sentAt: null };
    throw new Error('The answer is lost');
  });
  server.on(routes.announcements.update, ({ body }) => ({ ...first, ...body, version: 2 }));
  await renderApp('/announcements/new');
  for (const title of ['Soup', 'Soup today']) {
    await fireEvent.changeText(screen.getByLabelText('Title'), title);
    await tap('Save');
    await pass(1000);
  }
  const keys = server
    .sentTo(routes.announcements.create)
    .map((sent) => sent.headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(server.sentTo(routes.announcements.update).map(({ body }) => body)).toEqual([
    { title: 'Soup today', expected: { title: 'Soup' } },
  ]);
});

test('"Same hours every day", turned on and off again, gives each day its own hours back', async () => {
  const hours = [{ weekday: 5, open: '18:00', close: '02:00' }];
  server.on(routes.auth.me, () => ({ ...aMe(), store: aStore({ hours }) }));
  await renderApp('/settings/hours');
  await tap('Same hours every day', 'switch');
  await pass(1000);
  await tap('Same hours every day', 'switch');
  expect(screen.getByRole('switch', { name: 'Friday' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Monday' })).not.toBeChecked();
});
