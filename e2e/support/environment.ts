import { execSync } from 'node:child_process';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_PORT = 8190;

/** The address of an already running `npm run dev` preview, which skips the static export. */
export const RUNNING_PREVIEW_URL = process.env.E2E_APP_URL;

/** The sign of an `Etc/GMT` name is the opposite of its UTC offset. */
function findNoonTimezone(): string {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  if (hoursAfterNoon === 0) return 'UTC';
  return `Etc/GMT${hoursAfterNoon > 0 ? '+' : ''}${hoursAfterNoon}`;
}

/**
 * The zone of the browser, its student and the test process. A run starts there at about noon, so
 * that no quota or quest resets during it. Workers inherit the first process's value.
 */
export const TIMEZONE = (process.env.E2E_TIMEZONE ??= findNoonTimezone());
process.env.TZ = TIMEZONE;

export function findChromiumPath(): string {
  const command =
    'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const path = process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  if (path === '') throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return path;
}
