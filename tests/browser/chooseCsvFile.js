const { tapButton } = require('./appPage');

/** Taps Choose file, and answers the browser's file dialog with a CSV file of `lines`. */
async function chooseCsvFile(page, name, lines) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

module.exports = { chooseCsvFile };
