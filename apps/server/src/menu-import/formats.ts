// Each kind of menu file, as the titles of its columns. Titles are written as `titleKey` gives
// them, the likeliest first, and one that ends in * stands for any that start so.
import type { ColumnRole } from '@roq/domain';

/**
 * `localPrice` stands in for the price where it is filled, `categoryList` for the category where
 * that is empty, and `handle` ties a dish's later rows to its first.
 */
export type Role = ColumnRole | 'localPrice' | 'categoryList' | 'handle' | 'archived' | 'modifier';

export interface Format {
  name: string;
  /** Titles that must all be there. */
  marks: string[];
  columns: Partial<Record<Role, string[]>>;
  /** What surrounds a category's own name in its cell. */
  categoryNoise?: RegExp;
  /** Columns that point at something which the file does not hold. */
  absent?: { title: string; note: string };
  /** Laid out by a person: with headings, totals, and cells left empty to mean "as above". */
  handMade?: true;
  /** Its text is taken exactly as it is. */
  verbatim?: true;
}

export const EXPORT_TITLES = ['Category', 'Dish', 'Size', 'Price', 'Description', 'On sale'];

export const OWN_SHEET: Format = {
  name: 'Your own sheet',
  marks: [],
  handMade: true,
  columns: {
    name: 'dish, dish name, item name, product name, name, item, menu item, product, dishes, items, title, nombre, plato, producto, nom, plat, gericht, artikel, nome, prato, piatto, nama, ten mon, 品名, 菜名, 商品名, 名称, 名稱'.split(
      ', ',
    ),
    price:
      'price, base price, sale price, selling price, unit price, menu price, item price, prices, precio, prix, preis, preco, prezzo, harga, gia, 价格, 價格, 価格'.split(
        ', ',
      ),
    category:
      'category, category name, categories, section, menu group, group, course, categoria, categorie, kategorie, kategori, 分类, 分類, 類別'.split(
        ', ',
      ),
    description:
      'description, desc, details, descripcion, beschreibung, descricao, descrizione, deskripsi, 描述, 説明'.split(
        ', ',
      ),
    size: [
      'size',
      'variation',
      'variation name',
      'variant',
      'portion',
      'tamano',
      'taille',
      'grosse',
    ],
    onSale: ['on sale', 'available', 'available for sale', 'in stock', 'active', 'disponible'],
    archived: ['archived'],
  },
};

/** The first that fits is the one. */
export const FORMATS: Format[] = [
  {
    name: 'Square',
    marks: ['item name', 'variation name'],
    columns: {
      name: ['item name'],
      size: ['variation name'],
      price: ['price'],
      localPrice: ['price *'],
      category: ['reporting category', 'category'],
      categoryList: ['categories'],
      description: ['description'],
      onSale: ['enabled *'],
      archived: ['archived'],
    },
    // "MAINS > RICE (TOKEN)"
    categoryNoise: /^.*> ?| \([A-Z0-9]{20,}\)$/g,
    absent: {
      title: 'modifier set *',
      note: 'Square leaves the choices of its modifier sets out of this file. Add them under Option groups.',
    },
  },
  {
    name: 'Toast',
    marks: ['base price', 'modifier'],
    columns: {
      name: ['name'],
      price: ['base price'],
      category: ['menu group', 'sales category', 'category'],
      description: ['description'],
      archived: ['archived'],
      modifier: ['modifier'],
    },
  },
  {
    name: 'Loyverse',
    marks: ['handle'],
    columns: {
      handle: ['handle'],
      name: ['name', 'nombre'],
      price: ['price', 'precio', 'default price', 'precio por defecto'],
      category: ['category', 'categoria'],
      description: ['description', 'descripcion'],
      size: [1, 2, 3].flatMap((nth) => [`option ${nth} value`, `opcion ${nth} valor`]),
      onSale: ['available for sale', 'disponibles para la venta', 'disponible para la venta'],
    },
    absent: {
      title: 'modifier *',
      note: 'Loyverse leaves the choices of its modifiers out of this file. Add them under Option groups.',
    },
  },
  {
    name: "This app's export",
    marks: EXPORT_TITLES.map((title) => title.toLowerCase()),
    columns: OWN_SHEET.columns,
    verbatim: true,
  },
  OWN_SHEET,
];
