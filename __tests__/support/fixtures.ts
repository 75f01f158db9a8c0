import { join } from 'node:path';

const directory = join(__dirname, '../fixtures');

/** Both files hold the records of `records-v1.json`, as version 1 wrote them. Never regenerate them. */
export const BACKUP_FIXTURE = {
  path: join(directory, 'backup-v1.kinpulse'),
  passphrase: '一家平安 café 2027',
};
export const DATABASE_FIXTURE = {
  path: join(directory, 'database-v1.db'),
  keyHex: '0123456789abcdef'.repeat(4),
};
