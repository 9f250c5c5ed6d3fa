const { createAccount, createInstitution, createProgram } = require('../lib/accounts');
const { runSql } = require('../lib/database');
const { TEST_INSTITUTION_CODE } = require('../testLogins');

// Username, name, roles and PGY level.
const ROSTER = [
  ['arivera', 'Ana Rivera', ['trainee'], 2],
  ['jmunoz', 'José Muñoz', ['trainee'], 2],
  ['nkapoor', 'Nisha Kapoor', ['trainee'], 2],
  ['bcarter', 'Ben Carter', ['trainee'], 2],
  ['htanaka', 'Hana Tanaka', ['trainee'], 2],
  ['lwen', 'Li Wen', ['trainee'], 1],
  ['ehoffman', 'Eli Hoffman', ['trainee'], 1],
  ['fsaleh', 'Fatima Saleh', ['trainee'], 1],
  ['mdubois', 'Marc Dubois', ['trainee'], 1],
  ['gmensah', 'Grace Mensah', ['trainee'], 1],
  ['sokafor', 'Sam Okafor', ['trainee'], 3],
  ['ivolkova', 'Irina Volkova', ['trainee'], 3],
  ['dpark', 'Daniel Park', ['trainee'], 3],
  ['awhitfield', 'Alexandria Whitfield-Montgomery', ['trainee'], 3],
  ['rcosta', 'Rafael Costa', ['trainee'], 3],
  ['ohaddad', 'Dr. Omar Haddad', ['faculty']],
  ['mchen', 'Dr. Maya Chen', ['faculty', 'admin']],
  ['pnair', 'Dr. Priya Nair', ['faculty']],
  ['jlindqvist', 'Dr. Jonas Lindqvist', ['faculty']],
  ['radeyemi', 'Dr. Ruth Adeyemi', ['faculty']],
  ['wfoster', 'Dr. William Foster', ['faculty']],
  ['cmorales', 'Dr. Carmen Morales', ['faculty']],
  ['ykim', 'Dr. Yuna Kim', ['faculty']],
  ['koneill', 'Kate O’Neill', ['nurse']],
  ['mreyes', 'Marisol Reyes', ['nurse']],
  ['jabara', 'James Abara', ['nurse']],
  ['hlarsen', 'Heidi Larsen', ['nurse']],
  ['tberg', 'Tom Berg', ['staff']],
  ['spatel', 'Sonal Patel', ['staff']],
];

/** Adds the two kinds of people who cannot sign in: an invited one and a deactivated one. */
async function seedAccountsWithoutAccess({ api }) {
  await api.post('/admin/users', {
    username: 'lmarino',
    displayName: 'Lucia Marino',
    email: 'lmarino@example.org',
    roles: ['staff'],
  });
  const graduate = await api.post('/admin/users', {
    username: 'tnguyen',
    displayName: 'Thanh Nguyen',
    roles: ['trainee'],
    pgyLevel: 3,
  });
  await api.patch(`/admin/users/${graduate.id}`, { isActive: false });
}

async function seedPeople({ server }) {
  const institutionCode = TEST_INSTITUTION_CODE;
  await createInstitution(server, { code: institutionCode, name: 'Lakeside University Hospital' });
  const coordinator = await createProgram(server, {
    institutionCode,
    name: 'Internal Medicine',
    adminUsername: 'dbrooks',
    adminName: 'Dana Brooks',
  });
  const emptyProgramAdmin = await createProgram(server, {
    institutionCode,
    name: 'General Surgery',
    adminUsername: 'pstone',
    adminName: 'Paula Stone',
  });

  const members = await Promise.all(
    ROSTER.map(([username, displayName, roles, pgyLevel]) =>
      createAccount(server, coordinator, {
        username,
        displayName,
        roles,
        pgyLevel,
        email: `${username}@example.org`,
      }),
    ),
  );
  await seedAccountsWithoutAccess(coordinator);
  await runSql(server.databaseUrl, "UPDATE users SET created_at = now() - interval '200 days'");

  const everyone = [coordinator, emptyProgramAdmin, ...members];
  const filterByRole = (role) => members.filter((account) => account.roles.includes(role));
  return {
    coordinator,
    accounts: Object.fromEntries(everyone.map((account) => [account.username, account])),
    trainees: filterByRole('trainee'),
    faculty: filterByRole('faculty'),
    nurses: filterByRole('nurse'),
  };
}

module.exports = { seedPeople };
