/** Like Math.random: from 0 up to, not including, 1. */
export type Random = () => number;

export function pick<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}
