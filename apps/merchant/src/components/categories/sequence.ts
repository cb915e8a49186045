export function moved<T>(list: T[], from: number, to: number): T[] {
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** The records in the order of `ids`. Any that `ids` leaves out follow, as on the server. */
export function inSequence<T extends { id: string }>(records: T[], ids: string[]): T[] {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = ({ id }: T): number => places.get(id) ?? ids.length;
  return [...records].sort((a, b) => placeOf(a) - placeOf(b));
}
