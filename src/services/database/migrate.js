import { InputError } from '../../core/InputError.js';
import { MIGRATIONS } from './migrations/index.js';
import { inTransaction } from './transaction.js';

export async function migrate(database, migrations = MIGRATIONS) {
  const [{ user_version: version }] = await database.all('PRAGMA user_version', []);
  if (version > migrations.length) throw new InputError('errors.newerDatabase');
  if (version === migrations.length) return;
  await inTransaction(database, () =>
    database.exec(`${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length};`),
  );
}
