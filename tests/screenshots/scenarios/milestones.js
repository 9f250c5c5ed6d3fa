const { tapButton, tapControl } = require('../../browser/appPage');

const ownReport = { username: 'arivera', route: 'Milestones' };

function buildTrendScenario(name, code) {
  return {
    name,
    username: 'arivera',
    route: 'MilestoneTrend',
    getParams: (account, seed) => ({
      userId: account.id,
      subcompetencyId: seed.subcompetenciesByCode[code].id,
    }),
  };
}

async function showOldestFigures(page) {
  await tapControl(page, 'radio', /\d{4}$/);
  await tapButton(page, 'Show figures');
}

async function openLevelDescriptions(page) {
  await tapButton(page, 'Continue self-assessment');
  await page.getByRole('button', { name: 'Show level descriptions' }).first().click();
}

module.exports = [
  { ...ownReport, name: 'own' },
  { ...ownReport, name: 'own-figures', prepare: showOldestFigures },
  { ...ownReport, name: 'self-assessment', prepare: openLevelDescriptions },
  {
    name: 'of-trainee',
    username: 'dbrooks',
    route: 'Milestones',
    getParams: (_account, seed) => ({ userId: seed.accounts.awhitfield.id }),
  },
  buildTrendScenario('trend', 'PC3'),
  buildTrendScenario('trend-equal-levels', 'MK2'),
  { name: 'trainees', username: 'dbrooks', route: 'TraineeMilestones' },
  { name: 'subcompetencies', username: 'dbrooks', route: 'Subcompetencies' },
  {
    name: 'subcompetency-edit',
    username: 'dbrooks',
    route: 'SubcompetencyForm',
    getParams: (_account, seed) => ({ id: seed.subcompetenciesByCode.PC1.id }),
  },
  {
    name: 'subcompetency-invalid',
    username: 'dbrooks',
    route: 'SubcompetencyForm',
    prepare: (page) => tapButton(page, 'Save'),
  },
];
