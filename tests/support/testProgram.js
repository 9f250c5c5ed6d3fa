const { randomUUID } = require('node:crypto');

const { createAccount, createInstitution, createProgram } = require('../../dev/lib/accounts');

function getTestServer() {
  return JSON.parse(process.env.PRECEPTA_TEST_SERVER);
}

/** Creates an institution with one empty program on the real server. */
async function createTestProgram({ server = getTestServer(), timeZone } = {}) {
  const institutionCode = `test-${randomUUID()}`;
  await createInstitution(server, { code: institutionCode, name: 'Test Hospital' });
  const admin = await createProgram(server, {
    institutionCode,
    timeZone,
    name: 'Internal Medicine',
    adminUsername: 'dbrooks',
    adminName: 'Dana Brooks',
  });

  function addUser(displayName, roles, otherFields) {
    const username = displayName.toLowerCase().replaceAll(/\W/g, '');
    return createAccount(server, admin, { username, displayName, roles, ...otherFields });
  }

  return {
    admin,
    addUser,
    addTrainee: (displayName = 'Ana Rivera', pgyLevel = 2) =>
      addUser(displayName, ['trainee'], { pgyLevel }),
    addFaculty: (displayName = 'Dr. Omar Haddad') => addUser(displayName, ['faculty']),
  };
}

/** Creates a program with the trainee Ana Rivera. */
async function createTraineeProgram(programOptions) {
  const program = await createTestProgram(programOptions);
  return { ...program, trainee: await program.addTrainee() };
}

module.exports = { createTestProgram, createTraineeProgram, getTestServer };
