import * as theme from '@/components/ui/AppThemeProvider';

import { press, renderApp } from '../support/renderApp';

const error = new Error('The theme provider failed');

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(theme, 'AppThemeProvider').mockImplementation(() => {
    throw error;
  });
});

it('reports the error of a root provider once', async () => {
  const { services } = await renderApp();
  expect(services.crashReports.reportError.mock.calls).toEqual([[error]]);
});

it('offers a restart', async () => {
  const { services } = await renderApp();
  await press('Restart Kinpulse');
  expect(services.restart.restartApp).toHaveBeenCalledTimes(1);
});
