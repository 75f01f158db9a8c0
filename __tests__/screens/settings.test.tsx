import { fireEvent, screen, within } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { makeGlucose, NOW } from '../support/builders';
import { enterText, press, renderApp } from '../support/renderApp';

describe('preferences', () => {
  it('shows stored glucose in a newly chosen unit', async () => {
    await renderApp({ url: '/units', readings: [makeGlucose({ glucoseMgdl: 110 })] });
    fireEvent.press(within(screen.getByLabelText('Glucose')).getByRole('radio', { name: 'mmol/L' }));
    await press('Back');
    expect(screen.getByText('6.1')).toBeOnTheScreen();
  });

  it('switches the language without a restart', async () => {
    await renderApp({ url: '/language' });
    await press('繁體中文', 'radio');
    expect(screen.getByRole('heading', { name: '語言' })).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    await renderApp({ url: '/appearance' });
    await press('Dark', 'radio');
    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#F2F2F7' });
  });

  it('applies an accent', async () => {
    await renderApp({ url: '/appearance' });
    await press('Blue', 'radio');
    await press('Back');
    expect(screen.getByText('From photo')).toHaveStyle({ color: '#1565C0' });
  });

  it('says when the last backup was made', async () => {
    await renderApp({ url: '/settings', settings: { lastBackupAt: NOW - 3 * 24 * 60 * 60 * 1000 } });
    expect(screen.getByRole('button', { name: 'Back up' })).toHaveTextContent(/3 days ago/);
  });
});

describe('on a phone set to mainland China', () => {
  const defaultLocales = getLocales();
  beforeEach(() =>
    jest.mocked(getLocales).mockReturnValue([{ ...defaultLocales[0], languageCode: 'zh', regionCode: 'CN' }]),
  );
  afterEach(() => jest.mocked(getLocales).mockReturnValue(defaultLocales));

  it('starts in Simplified Chinese with mmol/L', async () => {
    await renderApp({ url: '/settings' });
    expect(screen.getByRole('button', { name: '单位' })).toHaveTextContent(/mmol\/L/);
  });
});

describe('feedback', () => {
  async function sendFeedback() {
    await press('Send feedback');
    await enterText('Your message', 'Larger text & more');
    await press('Open in mail app');
  }

  it('opens the mail app with the message', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await sendFeedback();
    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:.*&body=Larger%20text%20%26%20more$/),
    );
  });

  it('stores a draft when no mail app opens', async () => {
    const { services, storage } = await renderApp({ url: '/settings' });
    services.links.openUrl.mockRejectedValue(new Error('No activity found'));
    await sendFeedback();
    expect(await storage.feedback.list()).toMatchObject([
      { category: 'problem', message: 'Larger text & more' },
    ]);
  });

  it('removes a reopened draft once the mail app has it', async () => {
    const { services, storage } = await renderApp({ url: '/settings' });
    await storage.feedback.save({ id: 'draft', category: 'idea', message: 'A widget', updatedAt: NOW });
    await press('Send feedback');
    await press('A widget');
    await press('Open in mail app');
    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('body=A%20widget'));
    expect(await storage.feedback.list()).toEqual([]);
  });
});
