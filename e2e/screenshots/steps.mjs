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

/** Returns an `open` function that runs `open`, then presses the button that contains each translated key. */
export function openAndPress(open, ...labelKeys) {
  return async (app, session) => {
    await open(app, session);
    for (const labelKey of labelKeys) {
      await app.press(new RegExp(app.t(labelKey)));
    }
  };
}

/** Returns an `open` function for a state that the demo business lacks: `fields` override the matching responses. */
export function openWithFields(open, urlPattern, fields) {
  return async (app, session) => {
    await app.page.route(urlPattern, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
    await open(app, session);
  };
}
