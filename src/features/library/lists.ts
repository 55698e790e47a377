export function replaceItem<Item>(items: readonly Item[], index: number, replacement: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
