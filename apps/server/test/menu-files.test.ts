// Reading a menu file, with no database. Every row here is invented.
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { previewMenu } from '../src/menu-import/preview';
import { workbook } from './support/menus';

const NO_MENU = { categories: [], dishes: [], groups: [] };

function preview(file: string | Uint8Array, currency = 'USD', query = {}) {
  return previewMenu(Buffer.from(file), query, NO_MENU, currency);
}

/** "Category/Dish price" for each dish, then "row kind" for each problem. */
async function read(...request: Parameters<typeof preview>) {
  const { dishes, problems } = await preview(...request);
  return [
    ...dishes.map(({ category, name, priceCents, sizes, onSale }) => {
      const sized = sizes.map((size) => ` ${size.name}=${size.priceCents}`).join('');
      return `${category}/${name} ${priceCents}${sized}${onSale ? '' : ' off'}`;
    }),
    ...problems.map(({ row, kind }) => `${row} ${kind}`),
  ];
}

describe('the export of', () => {
  test('Square', async () => {
    const file = `Token,Item Name,Variation Name,Categories,Reporting Category,Price,Online Sale Price,Archived,Enabled Pier,Price Pier,Modifier Set - Milk
A,Cortado,Regular,"COFFEE, HOT",,3.80,1.00,N,Y,,Y
B,Iced tea,Tall,,COLD (QWERTY234567QWERTY234567),4.00,,N,Y,4.25,N
C,Iced tea,Short,,COLD (QWERTY234567QWERTY234567),3.00,,N,Y,,N
D,Scone,Regular,FOOD > BAKED,,2.50,,N,N,,N
E,Catering,Regular,,,variable,,N,Y,,N
F,Eggnog,Regular,,,5.00,,Y,Y,,N`;
    expect(await read(file)).toEqual([
      'COFFEE/Cortado 380',
      'COLD/Iced tea 300 Tall=425 Short=300',
      'BAKED/Scone 250 off',
      '1 note',
      '6 unclear',
      '7 left_out',
    ]);
  });

  test('Toast', async () => {
    const file = `Item ID,GUID,Name,Base Price,Archived,Modifier
1,a,Hush puppies,5.50,No,No
2,b,add bacon,2.00,No,Yes
3,c,Ice,0.00,No,No
4,d,Hush puppies,5.50,No,No
5,e,Hush puppies,7.50,No,No`;
    expect(await read(file)).toEqual([
      'Menu/Hush puppies 550',
      'Menu/Ice 0',
      '3 left_out',
      '5 left_out',
      '6 unclear',
    ]);
  });

  test.each([
    'Handle,Name,Category,Description,Option 1 value,Cost,Available for sale [Sur],Price [Sur]',
    'Handle,Nombre,Categoria,Descripción,Opción 1 valor,Coste,Disponibles para la venta [Sur],Precio [Sur]',
  ])('Loyverse, headed %s', async (header) => {
    const file = `${header}
arepa,Arepa,FRITOS,<p>Con queso coste&ntilde;o&nbsp;</p>,Doble,1500,Y,150000
tinto,Tinto,CAFÉ,,,300,N,2500
arepa,,,,Sencilla,800,N,7000`;
    expect(await read(file, 'COP')).toEqual([
      'FRITOS/Arepa 700000 Doble=15000000 Sencilla=700000',
      'CAFÉ/Tinto 250000 off',
    ]);
    expect((await preview(file, 'COP')).dishes[0]).toMatchObject({
      description: 'Con queso costeño',
      sizes: [{ name: 'Doble' }, { name: 'Sencilla', onSale: false }],
    });
  });
});

describe("an owner's own sheet", () => {
  const CLEAN = ['Starters/Bruschetta 650', 'Starters/Olives, warm 400', 'Pasta/Ragù 120050'];

  test.each(
    Object.entries({
      clean:
        'Category,Name,Price\nStarters,Bruschetta,6.50\nStarters,"Olives, warm",4\nPasta,Ragù,1200.50',
      'from a German spreadsheet':
        '\ufeffsep=;\r\nKategorie;Gericht;Preis (€)\r\nStarters;Bruschetta;6,50 €\r\nSTARTERS.;Olives, warm;4,-\r\nPasta;Ragù;1.200,50\r\n;;\r\n',
      'pasted, with merged cells':
        'Price:\tCATEGORY \tDish\n6,5\tStarters\tBruschetta\n4\t\tOlives,  warm\n1 200,50\tPasta\tRagu\u0300',
      'with a title and headings':
        'Our menu, spring;\n\nDish;Price;Note\n-- Starters --;;a\nBruschetta;6.50;b\nOlives, warm;4\n-----;-----\nPasta:\nRagù;1,200.50',
    }),
  )('%s', async (_, file) => expect(await read(file, 'EUR')).toEqual(CLEAN));

  test('as a workbook, past a sheet of notes', async () => {
    const file = await workbook({
      Notes: [['Ask Ana', 'first']],
      Menu: [
        ['Spring'],
        [],
        ['Category', 'Name', 'Price'],
        ['Starters', 'Bruschetta', 6.5],
        ['Starters', 'Olives, warm', 4.000000000000001],
        ['Pasta', 'Ragù', '1200,50'],
        // What a spreadsheet makes of a typed 4/5.
        ['Pasta', 'Gnocchi', new Date('2027-04-05')],
      ],
    });
    expect(await read(file, 'EUR')).toEqual([...CLEAN, '3 note', '7 unclear']);
    expect(await preview(file, 'EUR', { sheet: 'Notes' })).toMatchObject({ format: null });
  });

  test.each([
    ['two prices in a cell', 'Dish;Price\nToast;4/5', ['2 unclear']],
    ['a decimal comma between commas', 'Dish,Price,Description\nToast,4,50', ['2 unclear']],
    ['a price with no name', 'Dish;Price\nTea;2\n;3', ['Menu/Tea 200', '3 unclear']],
    ['neither yes nor no', 'Dish;Price;Available\nTea;2;Fridays', ['2 unclear']],
    ['a long name', `Dish;Price\n${'x'.repeat(121)};2`, ['2 unclear']],
    ['a total', 'Dish;Price\nTea;2\nTotal;2', ['Menu/Tea 200', '3 left_out']],
    ['two columns of prices', 'Dish;Price (cup);Price (pot)\nTea;2;5', ['Menu/Tea 200', '1 note']],
    [
      'a dish with no price, among headings in capitals',
      'Dish;Price\nHOT\nTea;2\nCocoa\nChai;3\nCOLD\nCola;4',
      ['HOT/Tea 200', 'HOT/Chai 300', 'COLD/Cola 400', '4 unclear'],
    ],
    [
      'a dish with no price, among headings after gaps',
      'Dish;Price\nHot\nTea;2\nCocoa\nChai;3\n\nCold\nCola;4',
      ['Hot/Tea 200', 'Hot/Chai 300', 'Cold/Cola 400', '4 unclear'],
    ],
    [
      'a size that is unclear',
      'Dish;Size;Price\nTea;Cup;2\n;Pot;ask',
      ['Menu/Tea 200 Cup=200', '3 unclear'],
    ],
  ])('names the row of %s', async (_, file, outcome) => expect(await read(file)).toEqual(outcome));

  test('with unknown titles waits to be told, and never offers one of two amounts', async () => {
    const file = 'Ruoka;Kulut;Hinta\nLohikeitto;3,10;12,50';
    expect(await preview(file, 'EUR')).toMatchObject({
      dishes: [],
      format: null,
      chosenColumns: { name: 1, price: undefined },
      columns: [{ title: 'Ruoka', sample: 'Lohikeitto' }, {}, { title: 'Hinta' }],
    });
    expect(await read(file, 'EUR', { name: 1, price: 3 })).toEqual(['Menu/Lohikeitto 1250']);
  });

  test('with no titles loses no first row', async () => {
    const file = 'Soups\nLeek\t5,50\nPea\t5';
    const { chosenColumns } = await preview(file, 'EUR');
    expect(await read(file, 'EUR', chosenColumns)).toEqual(['Soups/Leek 550', 'Soups/Pea 500']);
  });
});

describe('a refusal names the cause', () => {
  const rows = (count: number) => `Dish,Price\n${'Tea,2\n'.repeat(count - 1)}`;

  async function withSheet(xml: string) {
    const parts = unzipSync(await workbook({ Menu: [['Dish', 'Price']] }));
    parts['xl/worksheets/sheet1.xml'] = strToU8(
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`,
    );
    return zipSync(parts, { level: 1 });
  }

  test.each([
    ['Windows-1252', () => Buffer.from('Dish;Price\nCafé;2', 'latin1'), /save it as "CSV UTF-8"/],
    ['UTF-16', () => Buffer.from('\ufeffDish\tPrice', 'utf16le'), /save it as "CSV UTF-8"/],
    ['another zip', () => zipSync({ 'a.txt': strToU8('a') }), /save it as "CSV UTF-8"/],
    ['nothing', () => ' \n', /empty/],
    ['one column', () => 'Tea 2\nChai 3', /only one column/],
    ['an open quote', () => 'Dish,Price\nTea,2\n"Chai,3\nCola,4', /^Row 3 opens a quotation mark/],
    ['10,001 rows', () => rows(10_001), /10,000 rows/],
    ['501 columns', () => `Dish,Price${',x'.repeat(499)}`, /500 columns/],
    [
      '2,001 dishes',
      () => `Dish,Price${Array.from({ length: 2_001 }, (_, n) => `\nTea ${n},2`).join('')}`,
      /2000 dishes/,
    ],
    ['over 50 MB unpacked', () => withSheet(' '.repeat(51 * 2 ** 20)), /50 MB/],
    [
      "a workbook's row 10,001",
      () => withSheet('<row r="10001"><c r="A10001"><v>1</v></c></row>'),
      /10,000 rows/,
    ],
    [
      'a small workbook of 160 million cells',
      () => withSheet('<row r="10000"><c r="XFD10000"><v>1</v></c></row>'),
      /too many cells/,
    ],
  ])('for %s', async (_, file, message) => {
    await expect(preview(await file())).rejects.toThrow(message);
  });

  test('but not for 10,000 rows, with any number of empty ones after them', async () => {
    const { dishes, problems } = await preview(rows(10_000) + ',\n'.repeat(100_000));
    expect([dishes.length, problems.length]).toEqual([1, 9_998]);
  });
});
