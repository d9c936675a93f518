export type Match<Left, Right> = { left: Left; right: Right; distance: number };

/** Returns the `candidates` that pair items one to one, smallest distance first, and in input order on a tie. */
export const selectNearestMatches = <Left, Right>(candidates: readonly Match<Left, Right>[]): Match<Left, Right>[] => {
  const [matchedLeftItems, matchedRightItems] = [new Set<Left>(), new Set<Right>()];
  return [...candidates]
    .sort((first, second) => first.distance - second.distance)
    .filter(({ left, right }) => {
      if (matchedLeftItems.has(left) || matchedRightItems.has(right)) return false;
      matchedLeftItems.add(left);
      matchedRightItems.add(right);
      return true;
    });
};

/** Applies `selectNearestMatches` to every pair of items. A null distance forbids a match. */
export const matchNearestFirst = <Left, Right>(
  leftItems: readonly Left[],
  rightItems: readonly Right[],
  measureDistance: (left: Left, right: Right) => number | null,
): Match<Left, Right>[] =>
  selectNearestMatches(
    leftItems.flatMap((left) =>
      rightItems.flatMap((right) => {
        const distance = measureDistance(left, right);
        return distance === null ? [] : { left, right, distance };
      }),
    ),
  );
