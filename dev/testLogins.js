const TEST_INSTITUTION_CODE = 'LAKESIDE';
const TEST_PASSWORD = 'precepta-demo';

const TEST_LOGINS = {
  arivera: 'trainee (PGY-2)',
  ohaddad: 'faculty',
  koneill: 'nurse',
  tberg: 'staff',
  mchen: 'program director (faculty, administrator)',
  dbrooks: 'coordinator (administrator)',
  pstone: 'administrator of an empty program',
};

module.exports = { TEST_INSTITUTION_CODE, TEST_LOGINS, TEST_PASSWORD };
