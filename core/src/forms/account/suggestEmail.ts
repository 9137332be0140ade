import {
  POPULAR_DOMAINS,
  POPULAR_TLDS,
  run,
} from '@zootools/email-spell-checker';

const domains = [...POPULAR_DOMAINS, 'yandex.com.tr'];
const topLevelDomains = [
  ...POPULAR_TLDS,
  'tr',
  'com.tr',
  'net.tr',
  'org.tr',
  'gen.tr',
  'edu.tr',
];

/** The address that was probably meant, if this one looks like a slip. */
export function suggestEmail(email: string): string | null {
  return (
    run({email, domains, topLevelDomains, topLevelThreshold: 1})?.full ?? null
  );
}
