export const reportsRouteNames = {
  ownExports: 'OwnExports',
  programExports: 'ProgramExports',
  // Params: userId?
  traineeSummary: 'TraineeSummary',
};
