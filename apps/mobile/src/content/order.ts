export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const rest = [...items];
  rest.splice(Math.min(Math.max(to, 0), items.length - 1), 0, ...rest.splice(from, 1));
  return rest;
}

/** By how many places a row steps aside while another is dragged past it. */
export function stepAside(index: number, { from, to }: { from: number; to: number }): -1 | 0 | 1 {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

/** The user's order, less the items that have gone since, and with new ones last. */
export function inOrder<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const places = new Map(ids.map((id, place) => [id, place]));
  return [...items].sort((a, b) => (places.get(a.id) ?? ids.length) - (places.get(b.id) ?? ids.length));
}
