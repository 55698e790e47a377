export const VIEWPORTS = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 900 } };

/** Resolves to the ID of the first row of the API list `collection` that matches `search`. */
export async function findId({ api }, collection, search) {
  const { results } = await api.get(`/${collection}?${new URLSearchParams({ search })}`);
  return results[0].id;
}

/** Returns an `open` function for the `tab` of the event that matches `search`. `interact` runs afterwards. */
export function openEventTab(search, tab, interact = async () => {}) {
  return async (app, session) => {
    await app.navigate('EventDetail', { eventId: await findId(session, 'events', search), tab });
    await interact(app);
  };
}

export function scrollToTop(locator) {
  return locator.last().evaluate((element) => element.scrollIntoView());
}
