import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { newToken } from './auth/tokens.ts';
import { loadCertificate } from './certificate.ts';
import { keepSecret } from './dataDir.ts';
import { buildApp } from './http/app.ts';
import { createMailer } from './mail.ts';
import type { AppServices, Services } from './services.ts';
import { urlOf, type Settings } from './settings.ts';
import { announceServer } from './runningServer.ts';

export interface Server {
  services: AppServices;
  /** Where this machine reaches the server. */
  url: string;
  close(): Promise<void>;
}

/** Listens for HTTPS. Background jobs are started apart. */
export async function listen(base: Services, settings: Settings, webRoot?: string): Promise<Server> {
  const { host, dataDir } = settings;
  const certificate = await loadCertificate(settings);
  const importKey = settings.importKey ?? (await keepSecret(join(dataDir, 'import-key'), newToken));
  const commandLineKey = newToken();
  let url = '';

  const services: AppServices = {
    ...base,
    mail: settings.smtp && (await createMailer(settings.smtp, base.log)),
    publicUrl: () => settings.publicUrl ?? url,
    importKeys: [importKey, commandLineKey],
  };
  const app = buildApp(services, { certificate, trustProxy: settings.trustProxy, webRoot });
  await app.listen({ host, port: settings.port });
  url = urlOf(host, (app.server.address() as AddressInfo).port);
  const withdraw = announceServer(dataDir, { url, cert: certificate.cert, key: commandLineKey });

  return {
    services,
    url,
    async close() {
      withdraw();
      await app.close();
    },
  };
}
