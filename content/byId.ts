/** For references within the bundled content, which the build has checked. */
export function byId<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item {
  const item = items.find(each => each.id === id);
  if (!item) {
    throw new Error(`Nothing has the id "${id}"`);
  }
  return item;
}
