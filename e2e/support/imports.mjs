export async function chooseFile(app, buttonName, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (await fileChooser).setFiles(file);
}

export async function uploadPriceList(app, text) {
  await app.navigate('PriceListImport');
  await chooseFile(app, app.t('imports.chooseFile'), {
    name: 'january-prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

export async function openRecipeSource(app, source) {
  await app.navigate('RecipeImport');
  await app.press(app.t(`imports.sources.${source}`), 'tab');
}

export async function pasteRecipe(app, lines) {
  await openRecipeSource(app, 'text');
  await app.fill(app.t('imports.text'), lines.join('\n'));
  await app.press(app.t('common.continue'));
}

/** Draws `lines` as a printed page and uploads it from the gallery. */
export async function uploadRecipePhoto(app, lines) {
  const dataUrl = await app.page.evaluate((texts) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1100, height: 160 + 60 * texts.length });
    const context = canvas.getContext('2d');
    context.fillStyle = 'linen';
    context.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(context, { fillStyle: 'black', font: '36px serif', direction: 'ltr' });
    texts.forEach((text, index) => context.fillText(text, 80, 120 + 60 * index));
    return canvas.toDataURL();
  }, lines);
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await openRecipeSource(app, 'photo');
  await chooseFile(app, app.t('photo.chooseFromGallery'), { name: 'page.png', mimeType: 'image/png', buffer });
}
