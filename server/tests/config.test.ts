import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://kinpulse:secret@localhost/kinpulse';

describe('parseConfig', () => {
  it('needs only DATABASE_URL', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({
      port: 3000,
      rateLimitPerMinute: 30,
      trustProxy: 0,
    });
  });

  it('treats a blank variable as unset', () => {
    expect(parseConfig({ DATABASE_URL, PORT: ' ' }).port).toBe(3000);
  });

  it.each([
    ['2', 2],
    ['loopback', ['loopback']],
    ['10.0.0.0/8, 2001:db8::1', ['10.0.0.0/8', '2001:db8::1']],
  ])('parses TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
    expect(parseConfig({ DATABASE_URL, TRUST_PROXY }).trustProxy).toEqual(expected);
  });

  it.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'localhost:5432'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['RATE_LIMIT_PER_MINUTE', '1.5'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '10.0.0.0/99'],
  ])('rejects %s=%s by name', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(
      new RegExp(`^${name} (must|is not set)[^;]*$`),
    );
  });

  it('names every invalid variable at once', () => {
    expect(() => parseConfig({ PORT: 'http' })).toThrow(/^DATABASE_URL .*; PORT /);
  });

  it('does not quote an invalid DATABASE_URL', () => {
    expect(() => parseConfig({ DATABASE_URL: 'mysql://kinpulse:secret@localhost' })).toThrow(/^(?!.*secret)/);
  });
});
