import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';

import type {Logger} from 'pino';

import {buildApp} from './app';
import {publishedKeys} from './auth/GoogleVerifier';
import {argon2Hasher} from './auth/passwords';
import {SECOND} from './clock';
import type {Config} from './config';
import {smtpMailer} from './mail/mailer';
import {blockOtherDecoders} from './media/cleanPhoto';
import {GB} from './media/photo.service';
import {DEFAULT_LIMITS} from './services';
import type {Store} from './store';

/** Leaves time to close the database and exit within 8 seconds. */
const TIME_TO_FINISH = 7.5 * SECOND;

function stopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
}

/** Serves until SIGTERM or SIGINT, then finishes the requests and mails under way. */
export async function serve(
  config: Config,
  store: Store,
  logger: Logger,
): Promise<void> {
  blockOtherDecoders();
  const app = buildApp({
    store,
    logger,
    mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
    passwords: argon2Hasher,
    google: {
      clientIds: config.GOOGLE_CLIENT_IDS,
      keys: publishedKeys(),
    },
    operator: {
      name: config.OPERATOR_NAME ?? null,
      email: config.OPERATOR_EMAIL ?? null,
      backupDays: config.OPERATOR_BACKUP_DAYS ?? null,
    },
    sessionSecret: config.SESSION_SECRET,
    limits: {...DEFAULT_LIMITS, accountPhotoBytes: config.PHOTO_QUOTA_GB * GB},
    now: Date.now,
    trustedProxies: config.TRUST_PROXY,
    panelFolder: fileURLToPath(new URL('web', import.meta.url)),
  });

  const stopped = stopSignal();
  await app.listen({port: config.PORT, host: config.HOST, backlog: 4096});
  await stopped;
  await Promise.race([app.close(), sleep(TIME_TO_FINISH)]);
  app.server.closeAllConnections();
}
