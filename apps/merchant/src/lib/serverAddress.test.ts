import { serverAddress } from './serverAddress';

test.each([
  [' 192.168.1.20:4000 ', 'http://192.168.1.20:4000'],
  ['１９２．１６８．１．２０：４０００', 'http://192.168.1.20:4000'],
  ['HTTP://Counter.local:4000/app/orders', 'http://counter.local:4000'],
  ['http://172.31.0.9', 'http://172.31.0.9'],
  ['http://[fd12::1]:4000', 'http://[fd12::1]:4000'],
  ['orders.example.com/', 'https://orders.example.com'],
  ['https://10.0.0.2', 'https://10.0.0.2'],
])('%s is read as %s', (typed, origin) => {
  expect(serverAddress.parse(typed)).toBe(origin);
});

test.each(['http://orders.example.com', 'http://172.32.0.9', 'http://10.0.0.1.example.com'])(
  '%s needs HTTPS',
  (typed) => {
    expect(serverAddress.safeParse(typed).error?.issues[0].message).toMatch(/^Use https/);
  },
);

test.each(['', 'my server', 'ftp://10.0.0.1', 'ana@example.com'])('"%s" is no address', (typed) => {
  expect(serverAddress.safeParse(typed).error?.issues[0].message).toMatch(/^Enter an address/);
});
