import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

/** Hashes the working tree, so that the check also holds with uncommitted changes. */
function hashSourceFiles(): Map<string, string> {
  const listing = execSync('git ls-files -z --cached --others --exclude-standard', {
    encoding: 'utf8',
  });
  const files = listing.split('\0').filter((file) => existsSync(file));
  return new Map(
    files.map((file) => [file, createHash('sha256').update(readFileSync(file)).digest('hex')]),
  );
}

const previousHashes = hashSourceFiles();
execSync('npm run generate', { stdio: 'inherit' });
const staleFiles = [...hashSourceFiles()]
  .filter(([file, hash]) => previousHashes.get(file) !== hash)
  .map(([file]) => file);

if (staleFiles.length > 0) {
  console.error(`Generated files were stale and have been rewritten:\n${staleFiles.join('\n')}`);
  process.exitCode = 1;
}
