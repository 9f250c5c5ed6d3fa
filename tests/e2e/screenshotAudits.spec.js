// The screenshot run passes when its audits find nothing, so these show that they can find something.
const { expect, test } = require('@playwright/test');

const { openNewDevice } = require('./journeySteps');
const { auditLayout } = require('../screenshots/auditLayout');
const { scaleText } = require('../screenshots/scaleText');

const LAYOUT_CASES = [
  { name: 'text that fits', html: '<p>Duty hours</p>', expectedProblems: [] },
  {
    name: 'text beyond the viewport',
    html: '<p style="width: 600px">Duty hours</p>',
    expectedProblems: ['text overflows its box or the viewport: Duty hours'],
  },
  {
    name: 'text that scrolls sideways',
    html: '<div style="overflow-x: auto"><p style="width: 600px">Duty hours</p></div>',
    expectedProblems: [],
  },
  {
    name: 'text with a hidden line',
    html: '<p style="width: 6ch; height: 1lh; overflow: clip">Duty hours</p>',
    expectedProblems: ['text is cut off: Duty hours'],
  },
  {
    name: 'a word on two lines',
    html: '<p style="width: 6ch; overflow-wrap: break-word">Evaluations</p>',
    expectedProblems: ['word breaks across lines: Evaluations'],
  },
];

for (const { name, html, expectedProblems } of LAYOUT_CASES) {
  test(`the layout audit of ${name}`, async ({ page }) => {
    await page.setContent(`<body style="overflow: hidden">${html}</body>`);

    expect(await auditLayout(page)).toEqual(expectedProblems);
  });
}

test('large text scales each text up to its own limit', async ({ browser }) => {
  const page = await openNewDevice(browser);
  const icon = page.getByRole('button', { name: 'Show password' }).locator('[aria-hidden]');

  await scaleText(page, 2);

  await expect(page.getByText('Username')).toHaveCSS('font-size', '28px');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toHaveCSS('font-size', '36.4px');
  await expect(icon).toHaveCSS('font-size', '21px');
});
