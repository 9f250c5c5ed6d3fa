const { randomUUID } = require('node:crypto');
const { text: readText } = require('node:stream/consumers');

const { expect, test } = require('@playwright/test');

const { openNewDevice, submitAssignmentForm } = require('./journeySteps');
const { createInstitution, runCreateProgram } = require('../../dev/lib/accounts');
const { tapButton, tapControl } = require('../browser/appPage');
const { chooseCsvFile } = require('../browser/chooseCsvFile');
const { getTestServer } = require('../support/testProgram');

const ROSTER = [
  'Pediatrics roster;;;;',
  'Last Name;First Name;User Name;Role;PGY Level',
  'Muñoz;José;jmunoz;Resident;R1',
];

/** Runs the operator's two commands, and returns the first administrator's setup code. */
async function runOperatorCommands(institutionCode) {
  await createInstitution(getTestServer(), { code: institutionCode, name: 'Hillcrest Hospital' });
  return runCreateProgram(getTestServer(), {
    institutionCode,
    name: 'Pediatrics',
    timeZone: 'America/Chicago',
    adminUsername: 'elind',
    adminName: 'Eva Lind',
  });
}

async function activateOnNewDevice(browser, institutionCode, username, setupCode) {
  const page = await openNewDevice(browser);
  await tapButton(page, 'I have a setup code');
  await page.getByRole('textbox', { name: 'Setup code' }).fill(setupCode);
  await page.getByRole('textbox', { name: 'Institution code' }).fill(institutionCode);
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByLabel('New password').fill(randomUUID());
  await tapButton(page, 'Set password and sign in');
  return page;
}

/** Returns the trainee's setup code, from the shared file. */
async function importTrainee(page) {
  await tapButton(page, 'Import roster');
  await chooseCsvFile(page, 'roster.csv', ROSTER);
  await tapButton(page, 'Import 1 change');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Share setup codes'),
  ]);
  const setupCodesCsv = await readText(await download.createReadStream());
  await tapButton(page, 'Done');
  return setupCodesCsv.match(/jmunoz\W+(\w{5}-\w{5})/)[1];
}

/** Returns the faculty member's setup code, from the screen. */
async function addFacultyMember(page) {
  await tapButton(page, 'Add person');
  await page.getByLabel('Full name').fill('Dr. Maya Chen');
  await page.getByLabel('Username', { exact: true }).fill('mchen');
  await tapControl(page, 'checkbox', 'Faculty');
  await tapButton(page, 'Save');

  const setupCode = await page.getByText(/^\w{5}-\w{5}$/).textContent();
  await tapButton(page, 'Done');
  return setupCode;
}

test('a new program goes from the operator’s commands to a signed evaluation', async ({
  browser,
}) => {
  const institutionCode = `test-${randomUUID()}`;
  const setupCodes = { elind: await runOperatorCommands(institutionCode) };
  const activateUser = (username) =>
    activateOnNewDevice(browser, institutionCode, username, setupCodes[username]);
  const adminPage = await activateUser('elind');

  await test.step('the coordinator adds people from the checklist', async () => {
    await tapButton(adminPage, 'Set up');
    await expect(adminPage.getByText('0 of 5 done')).toBeVisible();
    await tapButton(adminPage, /^Add your people/);
    setupCodes.jmunoz = await importTrainee(adminPage);
    setupCodes.mchen = await addFacultyMember(adminPage);
    await tapButton(adminPage, 'Back');
    await expect(adminPage.getByText('1 of 5 done')).toBeVisible();
  });

  await test.step('the coordinator builds a form', async () => {
    await tapButton(adminPage, /^Build an evaluation form/);
    await tapButton(adminPage, /About a person/);
    await adminPage.getByLabel('Name', { exact: true }).fill('Ward month');
    await adminPage.getByRole('switch', { name: 'Needs a signature' }).check();
    await tapButton(adminPage, 'Add question');
    await tapControl(adminPage, 'radio', 'Free text');
    await adminPage.getByLabel('Question', { exact: true }).fill('What went well?');
    await tapButton(adminPage, 'Done');
    await tapButton(adminPage, 'Save');
  });

  await test.step('the coordinator assigns it', async () => {
    await tapButton(adminPage, 'Assign');
    await submitAssignmentForm(adminPage, { subject: /José Muñoz/, evaluator: /Maya Chen/ });
    await expect(adminPage.getByText('1 evaluation assigned')).toBeVisible();
  });

  await test.step('the faculty member sets a password and submits it', async () => {
    const page = await activateUser('mchen');
    await tapButton(page, 'Start');
    await page.getByRole('textbox', { name: 'What went well?' }).fill('Kind with families');
    await tapButton(page, 'Submit');
    await expect(page.getByText(/assignments will appear here/)).toBeVisible();
  });

  await test.step('the trainee sets a password and signs it', async () => {
    const page = await activateUser('jmunoz');
    await tapButton(page, 'Evaluations to sign: 1');
    await tapButton(page, /Sign: Ward month/);
    await expect(page.getByText('Kind with families')).toBeVisible();
    await tapButton(page, 'Sign');
    await expect(page.getByText('Signed by José Muñoz')).toBeVisible();
  });
});
