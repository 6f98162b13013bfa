import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

/** Playwright's global setup. The bundle is left unminified, so a page error has a readable stack. */
export default function exportPreview() {
  if (process.env.E2E_SKIP_EXPORT) return;
  console.log('Exporting the preview…');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform=web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
