import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

import {PHOTO_QUOTA_GB} from './media/photo.service';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function setting(
  isValid: (text: string) => boolean,
  advice: string,
): v.GenericSchema<string> {
  return v.pipe(v.string(), v.check(isValid, advice));
}

function isStrongSecret(secret: string): boolean {
  const isPlaceholder = /change.?me|replace.?me|your.?secret/i.test(secret);
  return secret.length >= 32 && new Set(secret).size >= 10 && !isPlaceholder;
}

function isAddressRange(text: string): boolean {
  return (
    NAMED_RANGES.includes(text) ||
    // ipaddr.js would read a bare count of proxies, such as "1", as an address.
    (/[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text)))
  );
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const configSchema = v.object(
  {
    DATABASE_URL: setting(
      url => /^postgres(ql)?:\/\//.test(url),
      'must look like postgres://user:password@host/database',
    ),
    SESSION_SECRET: setting(
      isStrongSecret,
      'is weak: use 32 or more random characters (openssl rand -base64 32)',
    ),
    SMTP_URL: setting(
      url => /^smtps?:\/\/./.test(url) && URL.canParse(url),
      'must look like smtps://user:password@host',
    ),
    MAIL_FROM: setting(
      from => /\S@\S/.test(from),
      'must hold an email address',
    ),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.check(
        port => /^\d+$/.test(port) && Number(port) < 65_536,
        'must be a port number',
      ),
      v.transform(Number),
    ),
    HOST: v.optional(v.string(), '0.0.0.0'),
    GOOGLE_CLIENT_IDS: v.pipe(
      v.optional(v.string(), ''),
      v.transform(splitList),
    ),
    TRUST_PROXY: v.pipe(
      v.optional(v.string(), ''),
      v.transform(splitList),
      v.everyItem(
        isAddressRange,
        "must list the proxies' addresses, such as loopback or 10.0.0.0/8",
      ),
    ),
    PHOTO_QUOTA_GB: v.pipe(
      v.optional(v.string(), String(PHOTO_QUOTA_GB)),
      v.transform(Number),
      v.gtValue(0, 'must be a number above 0'),
    ),
    OPERATOR_NAME: v.optional(v.pipe(v.string(), v.trim())),
    OPERATOR_EMAIL: v.optional(
      v.pipe(v.string(), v.trim(), v.rfcEmail('must be an email address')),
    ),
    OPERATOR_BACKUP_DAYS: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^[1-9]\d{0,3}$/, 'must be a whole number from 1 to 9999'),
        v.transform(Number),
      ),
    ),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
      'info',
    ),
  },
  'is missing',
);

export type Config = v.InferOutput<typeof configSchema>;

/** Throws one error that names every problem, and quotes no value. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const filledIn = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(configSchema, Object.fromEntries(filledIn));
  if (result.success) return result.output;

  const problems = result.issues.map(
    issue => `${v.getDotPath(issue)} ${issue.message}`,
  );
  throw new Error(problems.join('\n'));
}
