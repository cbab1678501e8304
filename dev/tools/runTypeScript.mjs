// Usage: node dev/tools/runTypeScript.mjs [NODE_OPTION...] FILE [ARGUMENT...]
// Bundles FILE first, because Node resolves neither the "@/" alias nor imported .sql files.
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { build } from 'esbuild';

const commandArguments = process.argv.slice(2);
const fileIndex = commandArguments.findIndex((argument) => !argument.startsWith('--'));
const bundlePath = `node_modules/.cache/coldtrail/${process.pid}.mjs`;

await build({
  entryPoints: [commandArguments[fileIndex]],
  outfile: bundlePath,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  loader: { '.sql': 'text' },
});

const { status } = spawnSync(process.execPath, commandArguments.with(fileIndex, bundlePath), {
  stdio: 'inherit',
});
rmSync(bundlePath);
process.exit(status ?? 1);
