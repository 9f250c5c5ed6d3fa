import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { createTestProgram } from './testProgram';

/** Creates a program with a PGY-2 `trainee` and a PGY-1 `intern`. */
export async function createMessageProgram() {
  const program = await createTestProgram();
  const [trainee, intern] = await Promise.all([
    program.addTrainee(),
    program.addTrainee('Li Wen', 1),
  ]);
  return { ...program, trainee, intern };
}

export function startThread(admin, recipients, subject = 'Retreat') {
  return admin.api.post('/admin/threads', {
    id: randomUUID(),
    subject,
    body: 'We leave at eight',
    toIds: recipients.map((account) => account.id),
  });
}

export function postReply(sender, thread, body) {
  return sender.api.post(`/threads/${thread.id}/messages`, { id: randomUUID(), body });
}

export async function listMessageBodies(account, thread) {
  const { items } = await account.api.get(`/threads/${thread.id}/messages`);
  return items.map((message) => message.body);
}

/** Waits until the device presents a notification about `record`, and returns it. */
export function waitForPush({ pushService }, record) {
  return waitFor(() => {
    const notification = pushService
      .listPresentedNotifications()
      .find(({ recordId }) => recordId === record.id);
    expect(notification).toBeDefined();
    return notification;
  });
}

export function waitForPreferences(account, expectedFields) {
  return waitFor(async () =>
    expect(await account.api.get('/notification-preferences')).toMatchObject(expectedFields),
  );
}
