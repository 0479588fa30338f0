import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1400, height: 800 };

export const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../app/dist', import.meta.url));

export function chromiumPath() {
  const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, 'chromium'));
  const path = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!path) throw new Error('There is no chromium on PATH. Install it, or set CHROMIUM to its executable.');
  return path;
}
