import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { toString as renderQrCode } from 'qrcode';

import { renderApp } from '../../../../tests/support/renderApp';
import { createCmeTemplate, createConference } from '../../../../tests/support/scheduleFixtures';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import {
  enterText,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatApiDate } from '../../../utils/dates';

// A series that starts today or tomorrow has three conferences up to this date.
const REPEAT_UNTIL = formatApiDate(dayjs().add(17, 'day'));

async function openConferenceRoute(route, conferenceFields) {
  const program = await createTraineeProgram();
  const conference = await createConference(program, conferenceFields);
  const app = await renderApp(program.admin, { route, params: { id: conference.id } });
  return { ...program, ...app, conference };
}

async function fillNewConferenceForm(program) {
  const app = await renderApp(program.admin, { route: ROUTE_NAMES.programConferences });
  await pressButton('New conference');
  await enterText('Title', 'Journal club');
  await enterText('Location', 'Library');
  return app;
}

async function listConferences(admin) {
  return (await admin.api.get('/admin/conferences')).items;
}

test('creates a weekly series with CME credit', async () => {
  const program = await createTraineeProgram();
  const template = await createCmeTemplate(program);
  await fillNewConferenceForm(program);

  await pressControl('switch', 'Repeat every week');
  await pressButton(/^Repeat until/);
  await pickDateOrTime(REPEAT_UNTIL);
  await pressControl('switch', 'Offer CME credit');
  await pressButton(/^CME form/);
  await pressControl('radio', /CME session/);
  await enterText('Credit hours', '1,5');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Journal club' });
  const expected = { cmeTemplateId: template.id, cmeCreditHours: 1.5 };
  expect(await listConferences(program.admin)).toMatchObject(Array(3).fill(expected));
});

test('keeps what was typed when saving needs a connection', async () => {
  const { device } = await fillNewConferenceForm(await createTraineeProgram());

  device.networkMonitor.setConnected(false);
  await pressButton('Save');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Journal club');
});

test('shows an edit on the conference after saving', async () => {
  await openConferenceRoute(ROUTE_NAMES.conference);

  await pressButton('Edit');
  await enterText('Speaker (optional)', 'Dr. Priya Nair');
  await pressButton('Save');

  expect(await screen.findByText('Dr. Priya Nair')).toBeOnTheScreen();
});

test('cancels a conference together with its later weeks', async () => {
  const { admin } = await openConferenceRoute(ROUTE_NAMES.conference, {
    repeatUntil: REPEAT_UNTIL,
  });

  await pressButton('Cancel conference');
  await pressControl('switch', 'Also cancel later weeks');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('This conference was cancelled')).toBeOnTheScreen();
  expect(await listConferences(admin)).toMatchObject(Array(3).fill({ isCancelled: true }));
});

test('offers a trainee no way to manage a conference', async () => {
  const program = await createTraineeProgram();
  const { id } = await createConference(program);

  await renderApp(program.trainee, { route: ROUTE_NAMES.conference, params: { id } });

  await screen.findByRole('heading', { name: 'Grand Rounds' });
  expect(screen.queryByRole('button', { name: /Edit|Check-in code|Cancel/ })).toBeNull();
});

test('prints a sheet with the QR code and the session code that it shows', async () => {
  const { device, conference } = await openConferenceRoute(ROUTE_NAMES.conferenceCode);

  await pressButton('Print');

  const [html] = device.shareSheet.printHtml.mock.lastCall;
  expect(screen.getByText(conference.code)).toBeOnTheScreen();
  expect(html).toContain(conference.code);
  expect(html).toContain(await renderQrCode(conference.qrPayload, { type: 'svg' }));
});

test('keeps markup in a title as text on the shared sheet', async () => {
  const { device } = await openConferenceRoute(ROUTE_NAMES.conferenceCode, { title: '<b>M&M</b>' });

  await pressButton('Share');

  const [{ html }] = device.shareSheet.sharePdf.mock.lastCall;
  expect(html).toContain('<h1>&lt;b&gt;M&amp;M&lt;/b&gt;</h1>');
});
