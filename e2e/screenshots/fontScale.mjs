/** Runs in the page. Multiplies inline font sizes and line heights, within the limits that each `Text` declares. */
function scaleText(fontScale) {
  const MAX_SIZE_PX = 64;
  const styleSheet = new CSSStyleSheet();
  for (let size = 1; size <= MAX_SIZE_PX; size += 1) {
    for (const property of ['font-size', 'line-height']) {
      const scaledSize = `calc(${size}px * var(--font-scale, ${fontScale}))`;
      styleSheet.insertRule(`[style*="${property}: ${size}px"] { ${property}: ${scaledSize} !important }`);
    }
  }
  document.adoptedStyleSheets.push(styleSheet);

  // react-native-web drops the two scaling props, so they are read from the element's React components.
  function getMaxFontScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[style*="font-size"]:not([style*="--font-scale"])')) {
      element.style.setProperty('--font-scale', Math.min(fontScale, getMaxFontScale(element)));
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the phone's text size setting in the preview, except for `adjustsFontSizeToFit`. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleText, fontScale);
  // react-native-web's `Dimensions` reports a constant font scale.
  await page.route('**/dev/preview/index.bundle*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
