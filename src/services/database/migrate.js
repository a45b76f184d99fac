import { InputError } from '../../core/InputError.js';
import { MIGRATIONS } from './migrations/index.js';
import { inTransaction } from './transaction.js';

// `around(changeTables)` runs inside an upgrade's transaction, and not for a new database.
export async function migrate(database, migrations = MIGRATIONS, around = null) {
  const [{ user_version: version }] = await database.all('PRAGMA user_version', []);
  if (version > migrations.length) throw new InputError('errors.newerDatabase');
  if (version === migrations.length) return;
  const changeTables = () =>
    database.exec(`${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length};`);
  await inTransaction(database, () => (around && version > 0 ? around(changeTables) : changeTables()));
}
