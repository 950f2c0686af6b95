import { execFileSync } from 'node:child_process';

const BUILD_SCRIPT = `
import json, sys
from dev.samples.office import build_xlsx
sys.stdout.buffer.write(build_xlsx(json.load(sys.stdin)))
`;

/** Returns a workbook with one sheet, from the server's sample generator. */
export function createXlsx(rows: (string | number)[][]): Buffer {
  return execFileSync('.venv/bin/python', ['-c', BUILD_SCRIPT], {
    cwd: 'server',
    input: JSON.stringify(rows),
  });
}
