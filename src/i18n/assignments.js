// What assigned evaluations, quizzes and learning materials share.
export const assignmentStrings = {
  assign: 'Assign',
  assignees: 'Assign to',
  assigneesRequired: 'Choose at least one person',
  dueDate: 'Due date',
  finished: 'Finished',
  upcoming: 'Upcoming',

  formatProgress: (completedCount, assignedCount) =>
    `${completedCount} of ${assignedCount} finished`,
  formatOverdueCount: (count) => `${count} overdue`,
};
