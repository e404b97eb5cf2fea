/** Builds the shared profile's placements from `[type, x, y, w, h, config]` entries. */
export function buildLayout(...entries) {
  return entries.map(([type, x, y, w, h, config = {}], index) => ({
    id: `widget-${index}`,
    profileId: 'shared',
    type,
    x,
    y,
    w,
    h,
    config,
  }));
}
