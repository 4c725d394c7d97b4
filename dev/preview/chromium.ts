import which from 'which';
import { PREVIEW_API_URL } from './preview';

/** For Playwright's `launch`: a Chromium with a fake microphone that reaches the backend and nothing beyond loopback. */
export function chromiumOptions(apiUrl: string): { executablePath: string; args: string[] } {
  const hostRules = [
    `MAP ${new URL(PREVIEW_API_URL).host} ${new URL(apiUrl).host}`,
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
  ];
  return {
    executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-background-networking',
      '--no-proxy-server',
      `--host-resolver-rules=${hostRules.join(', ')}`,
    ],
  };
}
