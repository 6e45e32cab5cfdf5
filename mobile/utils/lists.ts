import { foldForSearch, listSearchSpellings } from '@farhail/protocol';

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

type NameGetter<Item> = (item: Item) => string;

export const sortByName = <Item>(items: readonly Item[], getName: NameGetter<Item>): Item[] =>
  [...items].sort((a, b) => collator.compare(getName(a), getName(b)));

const listCompactSpellings = (text: string) =>
  listSearchSpellings(text).map((spelling) => spelling.replaceAll(' ', ''));

/** Returns the items whose name contains `query`, ignoring case, punctuation and spelling variants. */
export function filterByName<Item>(
  items: Item[],
  getName: NameGetter<Item>,
  query: string,
): Item[] {
  if (!foldForSearch(query)) return items;
  const querySpellings = listCompactSpellings(query);
  return items.filter((item) =>
    listCompactSpellings(getName(item)).some((name) =>
      querySpellings.some((spelling) => name.includes(spelling)),
    ),
  );
}

export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
