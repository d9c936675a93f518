type Match<Left, Right> = { left: Left; right: Right; distance: number };

/** Matches one to one, smallest distance first, and in input order on a tie. A null distance forbids a match. */
export const matchNearestFirst = <Left, Right>(
  leftItems: readonly Left[],
  rightItems: readonly Right[],
  measureDistance: (left: Left, right: Right) => number | null,
): Match<Left, Right>[] => {
  const matchedItems = new Set<Left | Right>();
  return leftItems
    .flatMap((left) =>
      rightItems.flatMap((right) => {
        const distance = measureDistance(left, right);
        return distance === null ? [] : { left, right, distance };
      }),
    )
    .sort((first, second) => first.distance - second.distance)
    .filter(({ left, right }) => {
      if (matchedItems.has(left) || matchedItems.has(right)) return false;
      matchedItems.add(left).add(right);
      return true;
    });
};
