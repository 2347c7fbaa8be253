import { createSmtpMailer } from './auth/mailer';
import { createServer } from './createServer';
import { createInboxPushGateway } from './notifications/inbox';
import { createDirectoryPhotoStorage } from './photos/photoStorage';
import { getMailSender, readSettings } from './settings';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const { app } = await createServer({
    database: { connectionString: settings.DATABASE_URL },
    clock: { now: Date.now },
    mailer: createSmtpMailer(settings.SMTP_URL, getMailSender(settings)),
    photoStorage: await createDirectoryPhotoStorage(settings.PHOTO_DIRECTORY),
    createPushGateway: createInboxPushGateway,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server cannot start: ${error.message || error.code}`);
  process.exit(1);
});
