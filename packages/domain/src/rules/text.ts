// The zero of each decimal script that phone keyboards offer. NFKC covers the full-width forms.
const SCRIPT_ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Typed or pasted text with ASCII digits and without invisible marks, ready for a parser. */
export function plainText(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\u0660-\u17e9]/g, (character) => {
      const point = character.charCodeAt(0);
      const zero = SCRIPT_ZEROS.find((start) => point >= start && point <= start + 9);
      return zero === undefined ? character : String(point - zero);
    })
    .trim();
}

/** Equal for names that differ only in case, width, spacing, or a keyboard's quotes and dashes. */
export function nameKey(name: string): string {
  return plainText(name)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[‘’ʼʻ`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―]/g, '-');
}

/** The Latin letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};
const KATAKANA_FROM_HIRAGANA = 0x60;

/** As `nameKey`, and without accents, apostrophes or katakana, so that "creme" finds "Crème". */
export function searchKey(text: string): string {
  return nameKey(text.replace(/['‘’ʼʻ`´]/g, ''))
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ß-œ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_FROM_HIRAGANA),
    );
}

/** Whether every word of the query occurs in one of the fields. */
export function matchesSearch(query: string, ...fields: (string | null)[]): boolean {
  const haystack = searchKey(fields.join(' '));
  return searchKey(query)
    .split(' ')
    .every((word) => haystack.includes(word));
}

/** A count as people type it (" 12", "１２", "١٢"), or null when it is not a whole number. */
export function parseCount(typed: string): number | null {
  const digits = plainText(typed);
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

/** A percentage as people type it ("12,5", "8.875 %", "１０"), or null when it is not one. */
export function parsePercent(typed: string): number | null {
  const number = plainText(typed)
    .replace(/^[%٪]\s*|\s*[%٪]$/, '')
    .replace(/[,\u066b。]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(number) ? Number(number) : null;
}

export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "7" reads as "Table 7", and "7+8" likewise; "Patio 2" stays as it is. */
export function tableLabel(name: string): string {
  return /^[a-z]?\d+[a-z]?(\+[a-z]?\d+[a-z]?)*$/i.test(name) ? `Table ${name}` : name;
}

/** Equal for tables that would be labelled alike, such as "1" and "Table 1". */
export function tableKey(name: string): string {
  return nameKey(tableLabel(plainText(name)));
}

/** Two records whose names differ only in case or spacing would be mistaken for each other. */
export function whyNameIsTaken(
  name: string,
  others: { name: string }[],
  keyOf = nameKey,
): string | undefined {
  const key = keyOf(name);
  const taken = others.find((other) => keyOf(other.name) === key);
  return taken && `There is already one named ${taken.name}.`;
}
