// Exports the production bundles, and fails if one holds a file from dev/.
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'output/bundles';
const PLATFORMS = ['android', 'ios'];

function listBundledFiles(platform: string): string[] {
  return globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.map`).flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
}

execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const files = listBundledFiles(platform);
  // Source maps give paths from the repository. Without this file, the filter below proves nothing.
  if (!files.includes('/src/shell/AppRoot.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/shell/AppRoot.tsx`);
  }
  const devFiles = files.filter((file) => file.startsWith('/dev/'));
  if (devFiles.length > 0) {
    throw new Error(`The ${platform} bundle holds dev files: ${devFiles.join(', ')}`);
  }
  console.log(`${platform}: ${files.length} files, none from dev/`);
}
