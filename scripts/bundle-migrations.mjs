// A phone cannot read drizzle-kit's SQL files from disk, so the app imports them as JSON.
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../mobile/lib/db/migrations', import.meta.url));
const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
