import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { listenToNotifications } from '@/context/handleNotificationEvent';
import { type AppRuntime, createRuntime } from '@/context/runtime';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import type { Settings } from '@/domain/settings';

import { NOW } from './builders';
import { createTestServices } from './testServices';
import { storeRecords, type TestRecords } from './testStorage';

interface RenderOptions extends TestRecords {
  url?: string;
  settings?: Partial<Settings>;
  /** From `createTestServices`, when the test changes a service before the app starts. */
  services?: ReturnType<typeof createTestServices>;
  now?: number;
}

/** Lets pending queries, writes and animations finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders the app on `runtime` as a cold start does. */
export async function startApp(runtime: AppRuntime, url = '/') {
  const wrapper = ({ children }: PropsWithChildren) => (
    <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
  );
  listenToNotifications(runtime);
  const app = renderRouter('./app', { initialUrl: url, wrapper });
  await flushUpdates();
  return app;
}

/** Starts the whole app, under fake timers, on a real encrypted database that holds the given records. */
export async function renderApp({
  url,
  settings = {},
  services = createTestServices(),
  now = NOW,
  ...records
}: RenderOptions = {}) {
  jest.useFakeTimers({ now });
  const runtime = createRuntime(services);
  const storage = await runtime.getStorage();
  await storeRecords(storage, records);
  runtime.settingsStore.setState(settings);
  const { getPathname, unmount } = await startApp(runtime, url);
  return { runtime, services, storage, getPathname, unmount };
}

export async function press(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'tab' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Confirms the open date or time picker. */
export async function confirmPicker(date: Date) {
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
  await flushUpdates();
}
