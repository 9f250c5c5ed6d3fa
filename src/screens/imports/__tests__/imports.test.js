import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildPickedCsv, previewCsv } from '../../../../tests/support/importSteps';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { importFile } from '../../../services/importsApi';
import { formatApiDate } from '../../../utils/dates';

const ROSTER = ['Username,Name,Role,PGY', 'sokafor,Sam Okafor,Resident,R1'];
const SCHEDULE_HEADER = 'Person,Kind,Title,Date,Start,End';

let program;

beforeEach(async () => {
  program = await createTestProgram();
});

async function listItems(path) {
  return (await program.admin.api.get(path)).items;
}

async function importRoster() {
  const app = await previewCsv(program.admin, 'roster', ROSTER);
  await pressButton('Import 1 change');
  await screen.findByText('Roster imported');
  return app;
}

test('previews a roster without importing it', async () => {
  await previewCsv(program.admin, 'roster', ROSTER);

  expect(await screen.findByText('Row 2 · sokafor · Trainee · PGY-1')).toBeOnTheScreen();
  expect(await listItems('/admin/users')).toHaveLength(1);
});

test('shares the setup codes of an imported roster', async () => {
  const { device } = await importRoster();

  await pressButton('Share setup codes');

  expect(device.shareSheet.shareContent).toHaveBeenCalledWith({
    fileName: 'Setup codes.csv',
    mimeType: 'text/csv',
    content: expect.stringMatching(/sokafor\W+\w{5}-\w{5}/),
  });
});

test('asks before leaving setup codes that were neither mailed nor shared', async () => {
  await importRoster();

  await pressButton('Done');

  expect(await screen.findByText('Leave without the setup codes?')).toBeOnTheScreen();
});

test('shows the row, column and cause of an error, and offers no import', async () => {
  await previewCsv(program.admin, 'roster', [...ROSTER, 'naziz,Noor Aziz,Wizard,']);

  expect(await screen.findByText('Row 3 · Role')).toBeOnTheScreen();
  expect(screen.getByText(/“Wizard” isn’t a role/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('previews another file after an unusable one', async () => {
  const { device } = await previewCsv(program.admin, 'roster', ['Pager', '0412']);
  await screen.findByText(/needs a header row/);
  device.filePicker.pickFile.mockResolvedValue(buildPickedCsv(ROSTER));

  await pressButton('Choose another file');

  expect(await screen.findByText('Sam Okafor')).toBeOnTheScreen();
});

test('goes back from the preview to the choice of import', async () => {
  await previewCsv(program.admin, 'roster', ROSTER);
  await screen.findByText('Sam Okafor');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('keeps the preview when the import needs a connection', async () => {
  const { device } = await previewCsv(program.admin, 'roster', ROSTER);
  await screen.findByText('Sam Okafor');
  act(() => device.networkMonitor.setConnected(false));

  await pressButton('Import 1 change');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
});

test('refuses an oversized file before uploading it', async () => {
  const { device } = await renderApp(program.admin, { route: ROUTE_NAMES.imports });
  device.filePicker.pickFile.mockResolvedValue({ name: 'large.xlsx', byteCount: 6_000_000 });

  await pressButton('Choose file');

  expect(await screen.findByText(/The limit is 5 MB/)).toBeOnTheScreen();
});

test('imports ambiguous dates in the order that the user chooses', async () => {
  await previewCsv(program.admin, 'schedule', [SCHEDULE_HEADER, 'dbrooks,Clinic,,1/4/27,11am,1pm']);

  await pressControl('radio', 'Day first');
  await pressButton('Import 1 change');

  await screen.findByText('Schedule imported');
  const [entry] = await listItems('/admin/schedule-entries');
  expect(formatApiDate(entry.start)).toBe('2027-04-01');
});

test('warns of a duty-hour limit that a schedule would break', async () => {
  await program.addTrainee();
  const [firstDate, lastDate] = [7, 8].map((dayCount) =>
    formatApiDate(dayjs().add(dayCount, 'day')),
  );

  await previewCsv(program.admin, 'schedule', [
    SCHEDULE_HEADER,
    `Ana Rivera,Call,,${firstDate},6am,${lastDate} 6pm`,
  ]);

  expect(await screen.findByText(/would keep Ana Rivera on duty/)).toBeOnTheScreen();
});

test('removes earlier imported entries once the replacement is confirmed', async () => {
  const earlierFile = buildPickedCsv([
    SCHEDULE_HEADER,
    'dbrooks,Clinic,Earlier,2027-01-04,8am,noon',
  ]);
  await importFile(program.admin.api, { kind: 'schedule', file: earlierFile });
  await previewCsv(program.admin, 'schedule', [
    SCHEDULE_HEADER,
    'dbrooks,Clinic,Later,2027-01-04,1pm,5pm',
  ]);

  await pressControl('switch', 'Replace earlier imports');
  await pressButton('Import 2 changes');
  await confirmDialog('Remove and import');

  await screen.findByText('Schedule imported');
  expect(await listItems('/admin/schedule-entries')).toMatchObject([{ title: 'Later' }]);
});

test('shares the sample file of the chosen import', async () => {
  const { device } = await renderApp(program.admin, { route: ROUTE_NAMES.imports });
  await pressControl('radio', 'Subcompetencies');

  await pressButton('Share a sample file');

  await waitFor(() =>
    expect(device.shareSheet.shareContent).toHaveBeenCalledWith({
      fileName: 'Subcompetencies sample.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining('Competency'),
    }),
  );
});
