const SMALL_NUMBERS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );

const FRACTION_NAMES: Record<number, string> = { 15: 'quarter', 30: 'half' };

/** `value` is from 1 to 29. */
function spellNumber(value: number): string {
  return SMALL_NUMBERS[value - 1] ?? `twenty-${spellNumber(value - 20)}`;
}

/** Returns the time to the minute as three lines, such as "eighteen", "minutes to", "eight". */
export function spellTime(time: Date): [string, string, string] {
  const minutes = time.getMinutes();
  const direction = minutes > 30 ? 'to' : 'past';
  const hour = (time.getHours() + (direction === 'to' ? 1 : 0)) % 12;
  const hourName = spellNumber(hour === 0 ? 12 : hour);
  if (minutes === 0) return ['it’s', hourName, 'o’clock'];

  const distance = Math.min(minutes, 60 - minutes);
  const unit = distance === 1 ? 'minute' : 'minutes';
  return [
    FRACTION_NAMES[distance] ?? spellNumber(distance),
    distance % 5 === 0 ? direction : `${unit} ${direction}`,
    hourName,
  ];
}
