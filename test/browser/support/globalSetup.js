import { mkdtempSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runExpoCommand } from '../../../dev/expoCli.js';

/** Exports the preview once for all browser tests. Jest calls this only when one of them runs. */
export default function exportPreview() {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'rigwalk-preview-'));
  process.env.TEST_PREVIEW_DIRECTORY = outputDirectory;

  runExpoCommand(
    // expo export accepts the project directory only as its last argument.
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory, 'dev/preview'],
    // Jest sets NODE_ENV to "test", which would select Babel's test configuration.
    { NODE_ENV: 'production' },
  );
}
