const { expect, test } = require('@playwright/test');

const { openNewDevice } = require('./journeySteps');
const { tapButton, tapControl } = require('../browser/appPage');
const { createLogProgram, listProcedures } = require('../support/logFixtures');

const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';

for (const [traineeZone, facultyZone] of [
  [LOS_ANGELES, AUCKLAND],
  [AUCKLAND, LOS_ANGELES],
]) {
  test(`a procedure logged in ${traineeZone} is verified with the same date in ${facultyZone}`, async ({
    browser,
  }) => {
    const { trainee, faculty } = await createLogProgram();

    await test.step('the trainee logs it', async () => {
      const page = await openNewDevice(browser, { account: trainee, timezoneId: traineeZone });
      await tapControl(page, 'tab', 'Logs');
      await tapButton(page, 'Log a procedure');
      for (const choice of ['Central line', 'Performed', 'Dr. Haddad', '18–64']) {
        await tapControl(page, 'radio', choice);
      }
      await tapButton(page, 'Other');
      await page.getByLabel('YYYY-MM-DD').fill('2026-03-10');
      await tapButton(page, 'Set');
      await tapButton(page, 'Save');
      await expect(page.getByRole('button', { name: /Tue, Mar 10, 2026.*synced/ })).toBeVisible();
    });

    await test.step('the supervisor verifies it', async () => {
      const page = await openNewDevice(browser, { account: faculty, timezoneId: facultyZone });
      await tapButton(page, 'Verify');
      await expect(page.getByText('Tue, Mar 10, 2026')).toBeVisible();
      await tapButton(page, 'Verify');
      await expect(page.getByText('Log verified')).toBeVisible();
    });

    expect(await listProcedures(trainee)).toMatchObject([
      { date: '2026-03-10', status: 'verified' },
    ]);
  });
}
