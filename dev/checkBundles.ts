// Usage: tsx dev/checkBundles.ts EXPORT_DIRECTORY
// Prints the size of each phone bundle, and fails when one holds a file from dev/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

function listProblems(exportDirectory: string, platform: string): string[] {
  const directory = join(exportDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) return [`${directory} holds no Hermes bytecode`];

  const { size } = statSync(join(directory, bundleName));
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(directory, `${bundleName}.map`), 'utf8'),
  );
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} files`);

  const problems = sources
    .filter((source) => source.startsWith('/dev/'))
    .map((source) => `${platform} includes ${source}`);
  // Guards the filter above against a change in the source map's path format.
  if (!sources.includes('/index.ts')) problems.push(`The ${platform} source map does not list /index.ts`);
  return problems;
}

const problems = ['android', 'ios'].flatMap((platform) => listProblems(process.argv[2] ?? 'dist', platform));
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
