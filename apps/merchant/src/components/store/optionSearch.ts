import { matchesSearch, searchKey } from '@roq/domain';

export interface Option {
  value: string;
  title: string;
  detail?: string;
  /** Other names that find it, and are not shown. */
  aliases?: string;
}

const EVERYDAY_NAMES: Record<string, string> = {
  GB: 'Britain England Scotland Wales',
  NL: 'Holland',
  TR: 'Turkey',
};

/** A country's code, its initials as in USA and UK, and what else people call it. */
export function aliasesOf({ id, name }: { id: string; name: string }): string {
  return `${id} ${name.replace(/[^A-Z]/g, '')} ${EVERYDAY_NAMES[id] ?? ''}`;
}

/** Whole words come first, so that "india" is not lost among the zones of Indiana. */
export function searchOptions(options: Option[], query: string, chosen: string): Option[] {
  const typed = query.replaceAll('.', '');
  const wordsOf = (text: string): string[] => searchKey(text).split(/[\s/_,]+/);
  const textOf = ({ value, title, detail, aliases }: Option): string =>
    [value, title, detail, aliases].join(' ');
  const wanted = wordsOf(typed).filter(Boolean);
  const rankOf = (option: Option): number => {
    const words = wordsOf(textOf(option));
    return (
      2 * Number(wanted.every((word) => words.includes(word))) + Number(option.value === chosen)
    );
  };
  return options
    .filter((option) => matchesSearch(typed, textOf(option)))
    .map((option) => ({ option, rank: rankOf(option) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ option }) => option);
}
