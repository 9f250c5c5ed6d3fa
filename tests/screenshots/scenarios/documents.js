const { tapButton } = require('../../browser/appPage');

const CONTENT_URL_PATTERN = '**/documents/*/content';

const ownPortfolio = { username: 'arivera', route: 'Portfolio' };
const managedPortfolio = {
  username: 'dbrooks',
  route: 'Portfolio',
  getParams: async (_account, { accounts }) => ({ userId: accounts.awhitfield.id }),
};
const handouts = {
  route: 'Conference',
  async getParams(account) {
    const { items } = await account.api.get('/conferences');
    return { id: items.find((conference) => conference.handoutIds.length > 0).id };
  },
};
const viewer = { username: 'arivera', route: 'Document' };

function buildPortfolioParamsGetter(extension) {
  return async (account) => {
    const { items } = await account.api.get('/documents');
    return { document: items.find((document) => document.name.endsWith(extension)) };
  };
}

function buildAttachmentParamsGetter(materialKey, index) {
  return async (_account, { learningMaterials }) => ({
    document: learningMaterials[materialKey].attachments[index],
  });
}

function buildContentWait(selector) {
  return (page) => page.frameLocator('iframe').locator(selector).first().waitFor();
}

async function chooseTextAsPdf(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add document');
  const file = {
    name: 'Reference letter.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('text'),
  };
  await (await fileChooser).setFiles(file);
}

/** Opens a portfolio document whose download is replaced with `convertBody(originalBytes)`. */
function buildAlteredDownload(convertBody, expectedTitle) {
  return async (page) => {
    await page.route(CONTENT_URL_PATTERN, async (route) => {
      const body = convertBody(await (await route.fetch()).body());
      await route.fulfill({ body });
    });
    await tapButton(page, /^Semiannual review/);
    await page.getByText(expectedTitle).waitFor();
  };
}

module.exports = [
  { name: 'handouts-offline', ...handouts, username: 'arivera', network: 'offline', height: 900 },
  { name: 'handouts-managed', ...handouts, username: 'dbrooks', height: 1100 },
  { name: 'portfolio', ...ownPortfolio },
  { name: 'portfolio-managed', ...managedPortfolio },
  {
    name: 'portfolio-uploading',
    ...managedPortfolio,
    network: 'loading',
    prepare: chooseTextAsPdf,
  },
  { name: 'portfolio-upload-refused', ...managedPortfolio, prepare: chooseTextAsPdf },
  {
    name: 'viewer-pdf',
    ...viewer,
    getParams: buildAttachmentParamsGetter('open', 0),
    prepare: buildContentWait('[data-page-number="3"] .textLayer span'),
  },
  {
    name: 'viewer-image',
    ...viewer,
    getParams: buildAttachmentParamsGetter('open', 1),
    prepare: buildContentWait('img'),
  },
  {
    name: 'viewer-text',
    ...viewer,
    getParams: buildAttachmentParamsGetter('overdue', 0),
    prepare: buildContentWait('.textView'),
  },
  { name: 'viewer-office', ...viewer, getParams: buildPortfolioParamsGetter('.docx') },
  {
    name: 'viewer-interrupted',
    ...ownPortfolio,
    prepare: buildAlteredDownload((bytes) => bytes.subarray(1), 'Couldn’t download this'),
  },
  {
    name: 'viewer-corrupt',
    ...ownPortfolio,
    prepare: buildAlteredDownload((bytes) => bytes.fill('x'), 'This file is damaged'),
  },
];
