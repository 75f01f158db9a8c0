import { buildMailtoUrl } from '@/domain/feedback';

it('keeps text that looks like a mail header in the body', () => {
  const url = new URL(buildMailtoUrl('team@example.com', 'A & B', '50%?&cc=other@example.com\n血压'));
  expect([...url.searchParams]).toEqual([
    ['subject', 'A & B'],
    ['body', '50%?&cc=other@example.com\r\n血压'],
  ]);
});
