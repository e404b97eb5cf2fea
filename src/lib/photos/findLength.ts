/** Finds the length of a list that can only be probed by index, in about 2 log2(length) probes. */
export async function findLength(hasIndex: (index: number) => Promise<boolean>): Promise<number> {
  let minimum = 0;
  let maximum = 0;
  while (await hasIndex(maximum)) {
    minimum = maximum + 1;
    maximum = minimum * 2;
  }
  while (minimum < maximum) {
    const middle = Math.floor((minimum + maximum) / 2);
    if (await hasIndex(middle)) minimum = middle + 1;
    else maximum = middle;
  }
  return minimum;
}
