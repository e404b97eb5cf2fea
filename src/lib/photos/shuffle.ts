/** Draws an index below `count`, which must be positive. It is `avoidedIndex` only if the round has no other left. */
type DrawIndex = (count: number, avoidedIndex?: number) => number;

/** Returns a function that draws every index once, in random order, before it repeats any. */
export function createShuffle(): DrawIndex {
  const drawnIndexes = new Set<number>();

  return function drawIndex(count, avoidedIndex): number {
    const startIndex = Math.floor(Math.random() * count);
    let drawnIndex: number | undefined;
    for (let offset = 0; offset < count; offset += 1) {
      const index = (startIndex + offset) % count;
      if (drawnIndexes.has(index)) continue;
      drawnIndex = index;
      if (index !== avoidedIndex) break;
    }
    if (drawnIndex === undefined) {
      drawnIndexes.clear();
      return drawIndex(count, avoidedIndex);
    }
    drawnIndexes.add(drawnIndex);
    return drawnIndex;
  };
}
