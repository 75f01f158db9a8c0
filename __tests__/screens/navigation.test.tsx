import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/renderApp';

it('opens on Home when a member exists', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens a tab from the tab bar', async () => {
  const app = await renderApp();
  await press('History', 'tab');
  expect(app.getPathname()).toBe('/history');
});

it('opens on the welcome screen without a member', async () => {
  const app = await renderApp({ members: [] });
  expect(app.getPathname()).toBe('/welcome');
});
