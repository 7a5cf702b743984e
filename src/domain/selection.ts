/** Removes `item` from `selectedItems` when it is there, and appends it otherwise. */
export function toggleItem<Item>(selectedItems: Item[], item: Item): Item[] {
  return selectedItems.includes(item)
    ? selectedItems.filter((other) => other !== item)
    : [...selectedItems, item];
}
