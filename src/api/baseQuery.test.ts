import { createTestStore } from '@dev/testing/createTestStore';

import { api } from '.';

const updateName = (store) =>
  store.dispatch(api.endpoints.updateAccount.initiate({ patchedAccountRequest: { name: 'Orla' } }));

async function createStoreWithExpiredToken() {
  const context = await createTestStore();
  context.fakeApi.state.tokens = { ...context.fakeApi.state.tokens, accessToken: 'not-the-stored-token' };
  return context;
}

it('refreshes once for five parallel 401 responses', async () => {
  const { store, fakeApi } = await createStoreWithExpiredToken();
  await Promise.all(Array.from({ length: 5 }, () => updateName(store).unwrap()));
  expect(fakeApi.getCalls('POST /auth/refresh')).toHaveLength(1);
});

it('stays signed in after a lost refresh response', async () => {
  const { store, fakeApi } = await createStoreWithExpiredToken();
  fakeApi.failNextCall('POST /auth/refresh', 'lostResponse');
  await updateName(store);
  expect((await updateName(store)).data).toMatchObject({ name: 'Orla' });
});

it('ends the session when the refresh token is rejected', async () => {
  const { store, fakeApi, deviceServices } = await createStoreWithExpiredToken();
  fakeApi.failNextCall('POST /auth/refresh', 401);
  await updateName(store);
  expect([store.getState().session.tokens, await deviceServices.tokenStorage.load()]).toEqual([null, null]);
});

describe('Idempotency-Key', () => {
  async function countKeysOfTwoRequests({ store, fakeApi }) {
    const resendCode = () =>
      store.dispatch(api.endpoints.resendCode.initiate({ challengeRequest: { challengeId: 'challenge' } }));
    await resendCode();
    await resendCode();
    return new Set(fakeApi.getCalls('POST /auth/resend').map((call) => call.idempotencyKey)).size;
  }

  it('is reused when the first outcome is unknown', async () => {
    const context = await createTestStore();
    context.fakeApi.failNextCall('POST /auth/resend', 'lostResponse');
    expect(await countKeysOfTwoRequests(context)).toBe(1);
  });

  it('is new after a success', async () => {
    expect(await countKeysOfTwoRequests(await createTestStore())).toBe(2);
  });
});
