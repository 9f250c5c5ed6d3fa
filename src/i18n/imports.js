import { formatCount } from '../utils/text';

const PERSON_COLUMN = { name: 'Person', hint: 'Name, username or email' };

export const importStrings = {
  title: 'Import',
  kindLabel: 'What to import',
  kinds: {
    roster: {
      title: 'Roster',
      hint: 'Adds new people and updates the rest.',
      columns: [
        { name: 'Username', hint: 'Without one, the email is used' },
        { name: 'Name', hint: 'One column, or first and last name' },
        { name: 'Role', hint: 'Resident, Fellow, Faculty, Nurse, Staff or Admin' },
      ],
      optionalColumns: 'Email, PGY',
    },
    schedule: {
      title: 'Schedule',
      hint: 'Rotations, clinics and call, checked against your duty-hour rules.',
      columns: [
        PERSON_COLUMN,
        { name: 'Kind and title', hint: 'Rotation, Clinic or Call, and its name' },
        { name: 'Start and end', hint: 'Dates for a rotation; a date and times for the others' },
      ],
      optionalColumns: 'Location',
    },
    subcompetencies: {
      title: 'Subcompetencies',
      hint: 'The milestones that your evaluations rate.',
      columns: [
        { name: 'Code', hint: 'Such as PC1' },
        { name: 'Title', hint: 'Such as History' },
        { name: 'Competency', hint: 'Such as Patient care' },
      ],
      optionalColumns: 'Level 1 to Level 5',
    },
    procedures: {
      title: 'Past procedures',
      hint: 'Verified procedures from your last system. They count toward each threshold.',
      columns: [
        PERSON_COLUMN,
        { name: 'Date', hint: 'When it was done' },
        { name: 'Procedure', hint: 'One of your procedure types' },
        { name: 'Role', hint: 'Performed, Assisted or Observed' },
      ],
      optionalColumns: 'Count, Supervisor, Patient age, Notes',
    },
  },
  columns: 'Columns your file needs',
  optional: 'Optional',
  shareSample: 'Share a sample file',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  formats: 'CSV, TSV or XLSX. You’ll see a preview first.',
  fileTooLarge: 'This file is too large. The limit is 5 MB.',

  previewTitle: 'Preview',
  unusableFileTitle: 'This file can’t be imported',
  dateOrderTitle: 'Which comes first in this file’s dates?',
  dateOrderLabel: 'Date order',
  dateOrders: { month_first: 'Month first', day_first: 'Day first' },
  replace: 'Replace earlier imports',
  replaceHint: 'Removes imported entries on these dates that aren’t in this file',
  replaceMessage: 'They were imported earlier and aren’t in this file.',
  confirmReplace: 'Remove and import',
  actions: {
    error: 'Error',
    delete: 'Removed',
    create: 'New',
    update: 'Changed',
    unchanged: 'Unchanged',
  },
  errorsMessage: 'Nothing is imported until every row is right. Fix the file and choose it again.',
  upToDateTitle: 'Nothing to import',
  upToDateMessage: 'This file changes nothing.',

  resultTitle: 'Import complete',
  setupCodes: 'Setup codes',
  shareSetupCodes: 'Share setup codes',
  setupCodesFileName: 'Setup codes.csv',
  setupCodesMessage: 'Each code works once, for 7 days. You won’t see them again after you leave.',
  leaveCodesTitle: 'Leave without the setup codes?',
  leaveCodesMessage: 'You’d have to invite each person again to get a new one.',
  leave: 'Leave',

  formatSampleFileName: (title) => `${title} sample.csv`,
  formatRowNumber: (rowNumber) => `Row ${rowNumber}`,
  formatFilter: (label, count) => `${label} ${count.toLocaleString('en-US')}`,
  formatErrorCount: (count) => formatCount(count, 'row needs fixing', 'rows need fixing'),
  formatImport: (count) => `Import ${formatCount(count, 'change')}`,
  formatReplaceTitle: (count) =>
    `Remove ${formatCount(count, 'schedule entry', 'schedule entries')}?`,
  formatImported: (title) => `${title} imported`,
  formatActionCount: (label, count) => `${count.toLocaleString('en-US')} ${label.toLowerCase()}`,
  formatUnmailedCount: (count) =>
    count === 0
      ? 'Everyone gets their code by email'
      : `${formatCount(count, 'person needs', 'people need')} their code from you`,
};
