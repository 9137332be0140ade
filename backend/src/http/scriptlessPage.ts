import {createHash} from 'node:crypto';

export const HTML = 'text/html; charset=utf-8';

/** A content security policy that allows the page its one style sheet, and nothing else. */
export function scriptlessPolicy(css: string): string {
  const hash = createHash('sha256').update(css).digest('base64');
  return `default-src 'none'; style-src 'sha256-${hash}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`;
}
