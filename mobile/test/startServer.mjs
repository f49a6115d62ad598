import { join } from 'node:path';
import { tempDir } from '../../server/test/support/machine.ts';
import { serve } from '../../server/test/support/program.ts';

export default async function startServer() {
  const { url, env } = await serve({ DATA_DIR: tempDir() });
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  process.env.EXPO_PUBLIC_ONESIGNAL_APP_ID = 'test-app';
  process.env.TEST_CERTIFICATE = join(env.DATA_DIR, 'tls-cert.pem');
}
