export const USER_ROLES = {
  trainee: 'trainee',
  faculty: 'faculty',
  nurse: 'nurse',
  staff: 'staff',
  admin: 'admin',
};
