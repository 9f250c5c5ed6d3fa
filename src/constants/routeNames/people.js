export const peopleRouteNames = {
  people: 'People',
  changeEmail: 'ChangeEmail',
  imports: 'Imports',
};
