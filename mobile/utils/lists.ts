import { foldForSearch } from '@farhail/protocol';

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

type NameOf<Item> = (item: Item) => string;

export const alphabetical = <Item>(items: readonly Item[], nameOf: NameOf<Item>): Item[] =>
  [...items].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));

const searchable = (text: string) => foldForSearch(text).replaceAll(' ', '');

/** The items with `query` anywhere in their name, whatever the case, accents or punctuation. */
export function named<Item>(items: Item[], nameOf: NameOf<Item>, query: string): Item[] {
  const wanted = searchable(query);
  return wanted ? items.filter((item) => searchable(nameOf(item)).includes(wanted)) : items;
}

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
