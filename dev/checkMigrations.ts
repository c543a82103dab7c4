// Fails when the phone's schema has changes that no migration contains.
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, rmSync } from 'node:fs';

const MIGRATION_DIRECTORY = 'src/storage/migrations';
// drizzle-kit accepts only a relative output path.
const OUTPUT_DIRECTORY = 'node_modules/.cache/migration-check';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
cpSync(MIGRATION_DIRECTORY, OUTPUT_DIRECTORY, { recursive: true });
execFileSync('drizzle-kit', [
  'generate',
  '--dialect=sqlite',
  '--schema=src/storage/schema',
  `--out=${OUTPUT_DIRECTORY}`,
]);

if (readdirSync(OUTPUT_DIRECTORY).length !== readdirSync(MIGRATION_DIRECTORY).length) {
  console.error('src/storage/schema differs from its migrations. Run: npm run generate:migration');
  process.exit(1);
}
