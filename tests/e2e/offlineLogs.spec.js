const { expect, test } = require('@playwright/test');

const { signInOnNewDevice } = require('./journeySteps');
const { tapButton, tapControl } = require('../browser/appPage');
const { createLogProgram, listProcedures } = require('../support/logFixtures');

test('logs saved offline sync, and a rejected one is corrected from Home', async ({ browser }) => {
  const { trainee, faculty } = await createLogProgram();
  const page = await signInOnNewDevice(browser, trainee);

  await test.step('the trainee loses the signal while logging', async () => {
    await tapControl(page, 'tab', 'Logs');
    await tapButton(page, 'Log a procedure');
    for (const choice of ['Central line', 'Performed', 'Dr. Haddad', '18–64']) {
      await tapControl(page, 'radio', choice);
    }
    await page.context().setOffline(true);
    await tapButton(page, 'Save');

    await tapControl(page, 'tab', 'Duty hours');
    await tapButton(page, 'Log duty hours');
    await tapButton(page, 'Save');
    await expect(page.getByRole('button', { name: /Offline.*2 waiting/ })).toBeVisible();
  });

  await test.step('both are sent on reconnecting', async () => {
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: /Regular.*synced/ })).toBeVisible();
  });

  await test.step('the supervisor rejects the procedure', async () => {
    const facultyPage = await signInOnNewDevice(browser, faculty);
    await tapButton(facultyPage, 'Verify');
    await tapButton(facultyPage, 'Reject');
    await facultyPage.getByLabel('Reason').fill('You assisted on this one');
    await tapButton(facultyPage, 'Reject log');
  });

  await test.step('the trainee finds the reason on Home and corrects the log', async () => {
    await tapControl(page, 'tab', 'Home');
    await tapButton(page, /You assisted on this one/);
    await tapButton(page, 'Edit');
    await tapControl(page, 'radio', 'Assisted');
    await tapButton(page, 'Save');
  });

  await expect
    .poll(() => listProcedures(trainee))
    .toMatchObject([{ role: 'assisted', status: 'pending' }]);
});
