import { getLocalDate } from './bookings.mjs';

/** The default date is that of `createEvent`. */
export function createShift(api, overrides) {
  const details = { date: getLocalDate(3), startTime: '09:00', endTime: '15:00', hourlyRate: '21.50' };
  return api.post('/shifts', { ...details, ...overrides });
}

export async function selectKitchenDay(app, dayOffset) {
  await app.press('Kitchen', 'tab');
  await app
    .getByRole('tab', /\d tasks?/)
    .nth(dayOffset)
    .click();
}
