import { createTestDevice } from '../../../tests/support/testDevice';
import { createSessionStore } from '../../store/sessionStore';
import { createRememberedAccount } from '../rememberedAccount';
import { createSession } from '../session';

const SIGN_IN_RESPONSE = { accessToken: 'access', refreshToken: 'refresh', user: { id: 'ana' } };

async function createSignedInSession() {
  const device = createTestDevice();
  const httpClient = { post: jest.fn().mockResolvedValue(SIGN_IN_RESPONSE) };
  const session = createSession({
    httpClient,
    sessionStore: createSessionStore(),
    rememberedAccount: createRememberedAccount(device),
    userData: { open: jest.fn(), close: jest.fn(), erase: jest.fn() },
  });
  await session.signIn({
    institutionCode: 'lakeside',
    username: 'ana',
    password: 'secret',
    isRemembered: true,
  });
  return { device, httpClient, session };
}

test('a silent sign-in that answers after sign-out stores nothing', async () => {
  const { device, httpClient, session } = await createSignedInSession();
  let deliverResponse;
  httpClient.post.mockReturnValueOnce(new Promise((resolve) => (deliverResponse = resolve)));
  const pendingToken = session.getAccessToken({ userId: 'ana', rejectedToken: 'access' });
  await session.signOut();

  deliverResponse(SIGN_IN_RESPONSE);

  await expect(pendingToken).rejects.toMatchObject({ code: 'session_ended' });
  expect(await device.credentialStore.loadCredentials()).toBeNull();
});

test('a request of another user gets no access token', async () => {
  const { session } = await createSignedInSession();

  await expect(session.getAccessToken({ userId: 'li' })).rejects.toMatchObject({
    code: 'session_ended',
  });
});
