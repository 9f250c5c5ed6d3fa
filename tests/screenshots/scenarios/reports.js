const { tapControl } = require('../../browser/appPage');

module.exports = [
  {
    name: 'own-exports',
    username: 'arivera',
    route: 'OwnExports',
    prepare: (page) => tapControl(page, 'radio', 'Other'),
  },
  { name: 'program-exports', username: 'dbrooks', route: 'ProgramExports' },
  { name: 'summary', username: 'arivera', route: 'TraineeSummary', height: 5200 },
  {
    name: 'summary-as-admin',
    username: 'mchen',
    route: 'TraineeSummary',
    getParams: async (_account, seed) => ({ userId: seed.accounts.lwen.id }),
  },
];
