import { screen, waitFor } from '@testing-library/react-native';

import { startMailServer } from '../../../../dev/lib/mailServer';
import { startTemporaryServer } from '../../../../dev/lib/temporaryServer';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram, getTestServer } from '../../../../tests/support/testProgram';
import { enterText, pressButton } from '../../../../tests/support/userSteps';

async function requestCode(server, { institutionCode, username }) {
  await renderApp(null, { adapters: { apiBaseUrl: server.baseUrl } });
  await enterText('Institution code', institutionCode);
  await enterText('Username', username);
  await pressButton('Forgot password?');
  await pressButton('Email me a code');
}

test('refers to the coordinator when the server sends no mail', async () => {
  await requestCode(getTestServer(), { institutionCode: 'unknown', username: 'nobody' });

  expect(await screen.findByText('Ask your coordinator')).toBeOnTheScreen();
});

describe('with mail', () => {
  const mails = [];
  let mailServer, server;

  beforeAll(async () => {
    mailServer = await startMailServer((mail) => mails.push(mail));
    server = await startTemporaryServer({
      executablePath: getTestServer().executablePath,
      variables: { SMTP_URL: mailServer.smtpUrl, MAIL_FROM: 'precepta@example.org' },
    });
  });

  afterAll(async () => {
    await server.removeServer();
    await mailServer.stopMailServer();
  });

  test('signs in with a new password and the mailed code', async () => {
    const program = await createTestProgram({ server });
    const account = await program.addUser('Kate Neill', ['nurse'], { email: 'kate@example.org' });
    await requestCode(server, account);
    const [, setupCode] = await waitFor(() =>
      mails.find((mail) => mail.subject.startsWith('Choose')).text.match(/Setup code: (.+)/),
    );

    await pressButton('Enter setup code');
    await enterText('Setup code', setupCode);
    await enterText('New password', 'a brand new password');
    await pressButton('Set password and sign in');

    expect(await screen.findByRole('heading', { name: /Kate/ })).toBeOnTheScreen();
  });
});
