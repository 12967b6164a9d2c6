const FIELDS = ['year', 'month', 'day', 'hour', 'minute', 'second'] as const;
const OPTIONS = {
  ...Object.fromEntries(FIELDS.map((field) => [field, 'numeric'])),
  hourCycle: 'h23',
} as const;

/**
 * How far the device's clock is ahead of `Date`'s local time. Hermes keeps the zone that the app started in,
 * while each new `Intl` formatter asks the system.
 */
export function driftAt(moment: Date): number {
  const parts = new Intl.DateTimeFormat('en-US', OPTIONS).formatToParts(moment);
  const read = (field: (typeof FIELDS)[number]): number =>
    Number(parts.find(({ type }) => type === field)?.value);
  const [hour, minute, second] = [read('hour') % 24, read('minute'), read('second')];
  const onDevice = Date.UTC(read('year'), read('month') - 1, read('day'), hour, minute, second);
  return onDevice + moment.getMilliseconds() - moment.getTime() + moment.getTimezoneOffset() * 60_000;
}
