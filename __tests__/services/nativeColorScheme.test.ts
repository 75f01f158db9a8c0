import { Appearance } from 'react-native';

import { applyNativeColorScheme } from '@/context/applyNativeColorScheme';
import { createRuntime } from '@/context/runtime';

import { createTestServices } from '../support/testServices';

it('overrides the native colour scheme, and returns it to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  const runtime = createRuntime(createTestServices());
  applyNativeColorScheme(runtime);
  runtime.settingsStore.setState({ theme: 'dark' });
  runtime.settingsStore.setState({ theme: 'system' });
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
