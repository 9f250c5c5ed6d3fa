const { expect, test } = require('@playwright/test');

const { signInOnNewDevice, submitAssignmentForm } = require('./journeySteps');
const { tapButton, tapControl } = require('../browser/appPage');
const { createEvaluationProgram } = require('../support/evaluationFixtures');

test('an evaluation is assigned, completed offline, signed and acknowledged', async ({
  browser,
}) => {
  const { admin, faculty, trainee } = await createEvaluationProgram({
    requiresSubjectSignature: true,
  });
  const adminPage = await signInOnNewDevice(browser, admin);

  await test.step('the coordinator assigns it', async () => {
    await tapControl(adminPage, 'tab', 'Admin');
    await tapButton(adminPage, /^Assign evaluations/);
    await tapButton(adminPage, /^Form:/);
    await tapControl(adminPage, 'radio', /Central line/);
    await submitAssignmentForm(adminPage, { subject: /Ana Rivera/, evaluator: /Omar Haddad/ });
    await expect(adminPage.getByText('1 evaluation assigned')).toBeVisible();
  });

  await test.step('the faculty member submits it offline', async () => {
    const page = await signInOnNewDevice(browser, faculty);
    await tapButton(page, 'Start');
    await tapControl(page, 'radio', 'Yes');
    await page.context().setOffline(true);
    await page.getByLabel('Comments').fill('Steady hands');
    await tapButton(page, 'Submit');
    await expect(page.getByRole('button', { name: /Waiting to send/ })).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByText(/assignments will appear here/)).toBeVisible();
  });

  await test.step('the trainee signs it', async () => {
    const page = await signInOnNewDevice(browser, trainee);
    await tapButton(page, 'Evaluations to sign: 1');
    await tapButton(page, /Sign: Central line/);
    await expect(page.getByText('Steady hands')).toBeVisible();
    await tapButton(page, 'Sign');
    await expect(page.getByText('Signed by Ana Rivera')).toBeVisible();
  });

  await test.step('the coordinator acknowledges it', async () => {
    await tapButton(adminPage, /^PD inbox/);
    await tapButton(adminPage, /Ana Rivera/);
    await tapButton(adminPage, 'Acknowledge');
    await expect(adminPage.getByText('Nothing waiting')).toBeVisible();
  });

  const { items } = await trainee.api.get('/evaluations');
  expect(items).toMatchObject([{ status: 'acknowledged' }]);
});
