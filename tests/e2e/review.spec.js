const { expect, test } = require('@playwright/test');

const { openNewDevice } = require('./journeySteps');
const { tapButton, tapControl } = require('../browser/appPage');
const { createEvaluationProgram, submitEvaluation } = require('../support/evaluationFixtures');

test('an evaluation is returned, corrected, flagged and acknowledged', async ({ browser }) => {
  const program = await createEvaluationProgram();
  await submitEvaluation(program);
  const adminPage = await openNewDevice(browser, { account: program.admin });

  await test.step('the coordinator returns it from the PD inbox', async () => {
    await tapButton(adminPage, 'Review');
    await tapButton(adminPage, /^Ana Rivera/);
    await tapButton(adminPage, 'Return to evaluator');
    await adminPage.getByRole('textbox', { name: 'Comment' }).fill('Please add an example');
    await tapButton(adminPage, 'Return for changes');
    await expect(adminPage.getByText('Answers are private until submitted')).toBeVisible();
  });

  await test.step('the faculty member reads why, and corrects it', async () => {
    const page = await openNewDevice(browser, { account: program.faculty });
    await tapButton(page, 'Evaluations to complete: 1');
    await tapButton(page, /Central line.*Returned/);
    await expect(page.getByText('Please add an example')).toBeVisible();
    await page.getByRole('textbox', { name: 'Comments' }).fill('Broke the sterile field once');
    await tapButton(page, 'Submit');
  });

  await test.step('the coordinator sees the correction arrive, and flags it', async () => {
    await expect(adminPage.getByText('Broke the sterile field once')).toBeVisible();
    await tapButton(adminPage, 'Flag for follow-up');
    await adminPage.getByRole('textbox', { name: 'Comment' }).fill('Discuss on Friday');
    await tapButton(adminPage, 'Flag');
    await expect(adminPage.getByRole('button', { name: 'Remove flag' })).toBeVisible();
  });

  await test.step('once acknowledged, it remains in Evaluation review', async () => {
    await tapButton(adminPage, 'Acknowledge');
    await expect(adminPage.getByText('Nothing waiting')).toBeVisible();
    await tapButton(adminPage, 'Back');
    await tapControl(adminPage, 'tab', 'Admin');
    await tapButton(adminPage, 'Evaluation review: 1');
    await expect(adminPage.getByRole('button', { name: /Acknowledged.*Flagged/ })).toBeVisible();
  });
});
