import { screen, waitFor } from '@testing-library/react-native';

import {
  createMessageProgram,
  listMessageBodies,
  postReply,
  startThread,
} from '../../../../tests/support/messageFixtures';
import { renderApp, restartApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let admin, trainee, intern, thread;

beforeEach(async () => {
  ({ admin, trainee, intern } = await createMessageProgram());
  thread = await startThread(admin, [trainee, intern]);
});

function renderThread(account) {
  return renderApp(account, { route: ROUTE_NAMES.thread, params: { id: thread.id } });
}

async function sendReply(text) {
  await enterText('Reply', text);
  await pressButton('Send');
  await screen.findByText(text);
}

test('clears the unread count of a thread that was opened', async () => {
  await renderApp(trainee, { route: ROUTE_NAMES.threads });
  await screen.findByText('1 new');

  await pressButton(/Retreat/);
  await screen.findByLabelText('Reply');
  await pressButton('Back');

  await screen.findByRole('tab', { name: 'Unread' });
  await waitFor(() => expect(screen.queryByText('1 new')).not.toBeOnTheScreen());
});

test('offers no new message to a user without the admin role', async () => {
  await renderApp(trainee, { route: ROUTE_NAMES.threads });

  await screen.findByText('Retreat');

  expect(screen.queryByRole('button', { name: 'New' })).not.toBeOnTheScreen();
});

test('delivers a reply to the author', async () => {
  await renderThread(trainee);

  await sendReply('Count me in');

  expect(await listMessageBodies(admin, thread)).toContain('Count me in');
});

test('clears the input after a reply', async () => {
  await renderThread(trainee);

  await sendReply('Count me in');

  await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
});

test('answers only the person who wrote last, by default', async () => {
  await postReply(trainee, thread, 'May I skip it?');
  await renderThread(admin);

  await sendReply('Of course');

  expect(await listMessageBodies(trainee, thread)).toContain('Of course');
  expect(await listMessageBodies(intern, thread)).not.toContain('Of course');
});

test('answers privately a reply that arrived after the thread was opened', async () => {
  await renderThread(admin);
  await screen.findByLabelText('Reply');
  await postReply(trainee, thread, 'May I skip it?');
  await screen.findByText('May I skip it?');

  await sendReply('Of course');

  expect(await listMessageBodies(intern, thread)).not.toContain('Of course');
});

test('restores a reply with its private recipient after a restart', async () => {
  await postReply(trainee, thread, 'May I skip it?');
  const { device } = await renderThread(admin);
  await enterText('Reply', 'Of course');
  await postReply(intern, thread, 'Is there parking?');

  const { openRoute } = await restartApp(device);
  openRoute(ROUTE_NAMES.thread, { id: thread.id });
  await screen.findByText('Is there parking?');
  await pressButton('Send');

  await waitFor(async () =>
    expect(await listMessageBodies(trainee, thread)).toContain('Of course'),
  );
  expect(await listMessageBodies(intern, thread)).not.toContain('Of course');
});

test('keeps the recipient when someone else writes while the author types', async () => {
  await postReply(trainee, thread, 'May I skip it?');
  await renderThread(admin);
  await enterText('Reply', 'Of');
  await postReply(intern, thread, 'Is there parking?');
  await screen.findByText('Is there parking?');

  await sendReply('Of course');

  expect(await listMessageBodies(intern, thread)).not.toContain('Of course');
});

test('offers all messages when none is unread', async () => {
  await renderApp(admin, { route: ROUTE_NAMES.threads });
  await pressControl('tab', 'Unread');

  await pressButton('Show all messages');

  expect(await screen.findByText('Retreat')).toBeOnTheScreen();
});

test('lets the author answer everyone', async () => {
  await postReply(trainee, thread, 'Is there parking?');
  await renderThread(admin);
  await pressButton('Ana Rivera');
  await pressControl('radio', 'Everyone');

  await sendReply('Parking is free');

  expect(await listMessageBodies(intern, thread)).toContain('Parking is free');
});

test('shows the author how many recipients have read a message', async () => {
  const { items } = await trainee.api.get(`/threads/${thread.id}/messages`);
  await renderThread(admin);

  await trainee.api.post(`/threads/${thread.id}/read`, { lastMessageId: items[0].id });

  expect(await screen.findByRole('button', { name: 'Read by 1 of 2' })).toBeOnTheScreen();
});

test('asks before an unsent reply is discarded', async () => {
  await renderThread(trainee);
  await enterText('Reply', 'Count me');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('opens a recent thread offline', async () => {
  const { device, openRoute } = await renderApp(trainee);
  await waitUntilCached(device, `/threads/${thread.id}`);
  await waitUntilCached(device, `/threads/${thread.id}/messages`);
  device.networkMonitor.setConnected(false);

  openRoute(ROUTE_NAMES.thread, { id: thread.id });

  expect(await screen.findByText('We leave at eight')).toBeOnTheScreen();
});

test('makes a thread read-only once its only recipient is deactivated', async () => {
  thread = await startThread(admin, [intern]);
  await admin.api.patch(`/admin/users/${intern.id}`, { isActive: false });

  await renderThread(admin);

  expect(await screen.findByText('You can’t reply here')).toBeOnTheScreen();
});
