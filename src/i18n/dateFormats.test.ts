import { createDateFormats } from './dateFormats';

const createFormats = (timeZone) =>
  createDateFormats({ localeTag: 'en-GB', timeZone, uses24HourClock: true, t: (key) => key });

it('takes the calendar day from the time zone of the business', () => {
  expect(createFormats('Pacific/Auckland').toLocalDate('2027-01-14T19:00:00Z')).toBe('2027-01-15');
});

it('shows an instant on the clock of the business', () => {
  expect(createFormats('Europe/Berlin').formatTime('2027-03-28T10:00:00Z')).toBe('12:00');
});

it('does not shift a date without a time', () => {
  expect(createFormats('America/Los_Angeles').formatDate('2027-01-14', 'medium')).toBe('14 Jan 2027');
});

it.each([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Europe/Kyiv', 'Europe/Kiev'],
])('passes %s to Intl as %s', (timeZone, formerId) => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  createFormats(timeZone).toLocalTime('2027-01-14T10:00:00Z');
  expect(constructorSpy).toHaveBeenLastCalledWith('en', expect.objectContaining({ timeZone: formerId }));
});

it.each([
  [true, /^02:30$/],
  [false, /^2:30\sam$/],
])('pads the hour only on a 24-hour clock (uses24HourClock: %s)', (uses24HourClock, expected) => {
  const { formatTime } = createDateFormats({ localeTag: 'en-GB', timeZone: 'UTC', uses24HourClock, t: (key) => key });
  expect(formatTime('02:30')).toMatch(expected);
});
