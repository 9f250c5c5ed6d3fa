export const peopleRouteNames = {
  people: 'People',
  // Params: id
  person: 'Person',
  // Params: member?
  personForm: 'PersonForm',
  // Params: member, issuedCode
  issuedSetupCode: 'IssuedSetupCode',
  advanceYear: 'AdvanceYear',
  changeEmail: 'ChangeEmail',
  // Params: kind? (roster, schedule, subcompetencies or procedures)
  imports: 'Imports',
};
