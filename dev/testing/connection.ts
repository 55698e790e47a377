import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/api';

import { renderApp } from './renderApp';

type AppContext = Awaited<ReturnType<typeof renderApp>>;

export async function waitUntilSynced({ store }: AppContext): Promise<void> {
  await waitFor(() => {
    const { actionQueue } = store.getState();
    expect([actionQueue.actions, store.dispatch(api.util.getRunningQueriesThunk())]).toEqual([[], []]);
  });
}

export async function setConnected({ fakeApi, deviceServices }: AppContext, isConnected: boolean): Promise<void> {
  fakeApi.state.isReachable = isConnected;
  await act(async () => deviceServices.setConnected(isConnected));
}

export async function restartOffline(context: AppContext): Promise<AppContext> {
  await setConnected(context, false);
  await context.persistor.flush();
  await screen.unmountAsync();
  return renderApp({ fakeApi: context.fakeApi, deviceServices: context.deviceServices, isSignedIn: false });
}
