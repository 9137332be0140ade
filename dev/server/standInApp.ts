import {buildApp, type AppOptions} from '@ustapad/backend/app';
import type {PasswordHasher} from '@ustapad/backend/auth/passwords';
import type {Mail} from '@ustapad/backend/mail/mailer';
import {DEFAULT_LIMITS, type Limits} from '@ustapad/backend/services';
import type {Store} from '@ustapad/backend/store';
import type {FastifyInstance} from 'fastify';

import {localGoogle, signGoogleToken, type GoogleClaims} from './localGoogle';
import {createMemoryStore} from './memory/memoryStore';

export const DEV_SESSION_SECRET = 'kD3v9xQm7Lw2Zp8Rt5Yb1Nc6Hf4Js0GaUeVoXiTq';

export interface StandInAppOptions extends Partial<
  Omit<AppOptions, 'limits' | 'mailer'>
> {
  limits?: Partial<Limits>;
  onMail?(mail: Mail): void;
}

export interface StandInApp {
  app: FastifyInstance;
  store: Store;
  /** Every mail sent so far, oldest first. */
  mails: Mail[];
  signGoogleToken(claims: GoogleClaims): Promise<string>;
}

export const instantHasher: PasswordHasher = {
  hash: async password => `plain:${password}`,
  verify: async (hash, password) => hash === `plain:${password}`,
};

export const UNLIMITED = {points: Number.MAX_SAFE_INTEGER, duration: 60};

/** The real app with stand-ins handed in, and no socket: use `app.inject`. */
export function buildStandInApp(options: StandInAppOptions = {}): StandInApp {
  const {now = () => Date.now(), limits, onMail} = options;
  const store = options.store ?? createMemoryStore();
  const mails: Mail[] = [];
  const app = buildApp({
    ...options,
    now,
    store,
    passwords: options.passwords ?? instantHasher,
    google: options.google ?? localGoogle,
    operator: options.operator ?? {name: null, email: null, backupDays: null},
    sessionSecret: options.sessionSecret ?? DEV_SESSION_SECRET,
    limits: {
      ...DEFAULT_LIMITS,
      // Every test's devices call from the one loopback address.
      signInsPerAddress: UNLIMITED,
      refreshesPerAddress: UNLIMITED,
      registrationsPerAddress: UNLIMITED,
      ...limits,
    },
    mailer: {
      async send(mail) {
        mails.push(mail);
        onMail?.(mail);
      },
    },
  });
  return {
    app,
    store,
    mails,
    signGoogleToken: claims => signGoogleToken(claims, now()),
  };
}
