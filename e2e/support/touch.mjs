const LONG_PRESS_MS = 700;
const MOVE_STEP_COUNT = 8;

/** Long-presses `locator`, then drags horizontally to `endX`. Resolves to a function that ends the touch. */
export async function dragByTouch(locator, endX) {
  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await locator.hover();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await dispatchTouch('touchStart', [start]);
  await page.evaluate((durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)), LONG_PRESS_MS);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', [{ x: start.x + ((endX - start.x) * step) / MOVE_STEP_COUNT, y: start.y }]);
  }
  return () => dispatchTouch('touchEnd', []);
}
