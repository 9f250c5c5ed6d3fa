import { postSetPassword, postSignIn, postSignOut, requestNewTokens } from './authApi';
import { createSessionEndedError } from './errors';

const MAX_SILENT_FAILURE_COUNT = 3;

/**
 * Creates the service that signs users in and out and supplies access tokens.
 *
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.httpClient
 * @param {import('zustand').StoreApi<object>} dependencies.sessionStore
 * @param {ReturnType<import('./rememberedAccount').createRememberedAccount>} dependencies.rememberedAccount
 * @param {{ open(userId: string): Promise<void>, close(): void, erase(): Promise<void> }} dependencies.userData
 *   Loads a user's local data, unloads it, and removes the cached part of it from the phone.
 */
export function createSession({ httpClient, sessionStore, rememberedAccount, userData }) {
  // Replaced at every sign-in and sign-out, so a late response can tell that its session ended.
  let activeSession = null;

  async function showUser(user) {
    if (activeSession.isRemembered) await rememberedAccount.saveUser(user);
    await userData.open(user.id);
    sessionStore.setState({ isRestoring: false, user, expiredIdentity: null });
  }

  function showSignIn(credentials) {
    activeSession = null;
    const expiredIdentity = credentials && {
      institutionCode: credentials.institutionCode,
      username: credentials.username,
    };
    sessionStore.setState({ isRestoring: false, user: null, expiredIdentity });
    userData.close();
  }

  async function updateCredentials(session, changes) {
    session.credentials = { ...session.credentials, ...changes };
    if (session.isRemembered) await rememberedAccount.saveCredentials(session.credentials);
  }

  async function eraseAccount() {
    await Promise.all([rememberedAccount.clearAccount(), userData.erase()]);
  }

  async function startSession({ institutionCode, username, password, isRemembered }, response) {
    const { accessToken, refreshToken, user } = response;
    await rememberedAccount.clearAccount();

    activeSession = { isRemembered, accessToken };
    await updateCredentials(activeSession, {
      userId: user.id,
      institutionCode,
      username,
      password: isRemembered ? password : undefined,
      refreshToken,
      failureCount: 0,
    });
    await showUser(user);
  }

  async function renewTokens(session) {
    const response = await requestNewTokens(httpClient, session.credentials);
    if (session !== activeSession) throw createSessionEndedError();

    if (response?.user.id !== session.credentials.userId) {
      await expireSession(session);
      throw createSessionEndedError();
    }

    session.accessToken = response.accessToken;
    await updateCredentials(session, { refreshToken: response.refreshToken, failureCount: 0 });
    return response;
  }

  async function expireSession(session) {
    const failureCount = session.credentials.failureCount + 1;
    showSignIn(session.credentials);

    if (failureCount >= MAX_SILENT_FAILURE_COUNT) await eraseAccount();
    else await updateCredentials(session, { failureCount });
  }

  return {
    /** Opens the remembered account, without a request unless its last silent sign-in failed. */
    async restoreSession() {
      const account = await rememberedAccount.loadAccount();
      if (!account) return showSignIn(null);

      const { credentials } = account;
      activeSession = { isRemembered: true, credentials };
      try {
        const isTrusted = account.user && credentials.failureCount === 0;
        await showUser(isTrusted ? account.user : (await renewTokens(activeSession)).user);
      } catch {
        showSignIn(credentials);
      }
    },

    /** @param {import('./apiTypes').SignInRequest & { isRemembered: boolean }} form */
    async signIn(form) {
      await startSession(form, await postSignIn(httpClient, form));
    },

    /** @param {import('./apiTypes').SetPasswordRequest & { isRemembered: boolean }} form */
    async redeemSetupCode(form) {
      await startSession(form, await postSetPassword(httpClient, form));
    },

    async signOut() {
      const { refreshToken } = activeSession.credentials;
      showSignIn(null);
      // Offline, the server's session is left to expire.
      postSignOut(httpClient, refreshToken).catch(() => {});
      await eraseAccount();
    },

    getUserId: () => activeSession?.credentials.userId,

    /**
     * Concurrent callers share one silent sign-in.
     *
     * @param {{ userId: string, rejectedToken?: string }} request
     * @returns {Promise<string>} An access token of `userId`, other than `rejectedToken`.
     */
    async getAccessToken({ userId, rejectedToken }) {
      const session = activeSession;
      if (!session || session.credentials.userId !== userId) throw createSessionEndedError();
      if (session.accessToken && session.accessToken !== rejectedToken) return session.accessToken;

      session.pendingRenewal ??= renewTokens(session).finally(() => {
        session.pendingRenewal = null;
      });
      return (await session.pendingRenewal).accessToken;
    },

    /** @param {string} password The password that the user has just changed to. */
    async rememberPassword(password) {
      if (activeSession?.isRemembered) await updateCredentials(activeSession, { password });
    },

    /** @param {import('./apiTypes').User} user A newer record of the signed-in user. */
    async updateUser(user) {
      if (user.id !== activeSession?.credentials.userId) return;
      sessionStore.setState({ user });
      if (activeSession.isRemembered) await rememberedAccount.saveUser(user);
    },
  };
}
