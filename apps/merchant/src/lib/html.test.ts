import { html, pageSource, qrMarkup } from './html';

test("users' text stays text on a printed page, around a real code", async () => {
  const names = ['<b>牛肉麵🍜</b>', '"><script>'];
  const page = pageSource({
    title: '</title>',
    css: '',
    body: html`${names.map((name) => html`<p title="${name}">${name}</p>`)}${await qrMarkup('t:1')}`,
  });
  expect(page).toContain('&#60;b&#62;牛肉麵🍜&#60;/b&#62;');
  expect(page).not.toMatch(/<script|<b>|<title><\/title>/);
  expect(page).toContain('<svg');
});
