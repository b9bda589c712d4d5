import {execFile} from 'node:child_process';
import {copyFile, mkdir} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {rootDirectory} from './backend/settings';
import {staticFiles} from './web/middleware';

/** Builds the preview in production mode. Serve `outputDirectory` at the root of any host. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const directory = path.resolve(outputDirectory);
  await mkdir(directory, {recursive: true});
  await promisify(execFile)(
    'npx',
    [
      'react-native',
      'bundle',
      '--platform=web',
      '--entry-file=dev/preview.tsx',
      '--dev=false',
      '--minify=true',
      `--bundle-output=${path.join(directory, 'preview.js')}`,
      `--assets-dest=${directory}`,
    ],
    {cwd: rootDirectory},
  );
  for (const filePath of Object.values(staticFiles)) {
    await copyFile(filePath, path.join(directory, path.basename(filePath)));
  }
}

if (require.main === module) {
  const outputDirectory = process.argv[2];
  if (!outputDirectory) {
    console.error('Usage: npx tsx dev/buildPreview.ts <outputDirectory>');
    process.exit(2);
  }
  buildPreview(outputDirectory).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
