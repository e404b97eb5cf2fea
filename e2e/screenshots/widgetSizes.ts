/** Each widget's minimum, default and maximum size, as `[w, h]`. A Jest test compares it with the registry. */
export const WIDGET_SIZES = {
  clock: { minimum: [2, 1], default: [4, 3], maximum: [12, 8] },
  weather: { minimum: [2, 2], default: [4, 2], maximum: [8, 4] },
  calendar: { minimum: [2, 2], default: [4, 4], maximum: [8, 8] },
  reminders: { minimum: [2, 2], default: [4, 3], maximum: [6, 8] },
  photos: { minimum: [2, 2], default: [4, 4], maximum: [12, 8] },
  timers: { minimum: [2, 2], default: [3, 3], maximum: [6, 4] },
  music: { minimum: [2, 2], default: [4, 2], maximum: [6, 5] },
  notes: { minimum: [2, 2], default: [4, 2], maximum: [12, 8] },
  birthdays: { minimum: [2, 2], default: [2, 2], maximum: [4, 5] },
  forecast: { minimum: [3, 2], default: [4, 3], maximum: [6, 6] },
  airQuality: { minimum: [2, 2], default: [2, 2], maximum: [4, 3] },
  homeSummary: { minimum: [2, 2], default: [4, 3], maximum: [6, 4] },
  leaveTime: { minimum: [2, 2], default: [2, 2], maximum: [4, 3] },
};
