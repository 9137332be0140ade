import type {FastifyHelmetOptions} from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";
const GOOGLE_IDENTITY = 'https://accounts.google.com/gsi/';

/** No request is upgraded to HTTPS, so the panel also works on localhost. */
export function securityHeaders(hasGoogle: boolean): FastifyHelmetOptions {
  const google = (path = ''): string[] =>
    hasGoogle ? [GOOGLE_IDENTITY + path] : [];

  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, ...google('client')],
        styleSrc: [SELF, ...google('style')],
        connectSrc: [SELF, ...google()],
        frameSrc: [SELF, ...google()],
        imgSrc: [SELF, 'blob:', 'data:'],
        formAction: [SELF],
        baseUri: [NONE],
        objectSrc: [NONE],
        frameAncestors: [NONE],
      },
    },
    // Google's pop-up talks to the page, and its button checks the referrer.
    crossOriginOpenerPolicy: {
      policy: hasGoogle ? 'same-origin-allow-popups' : 'same-origin',
    },
    referrerPolicy: {policy: hasGoogle ? 'strict-origin' : 'no-referrer'},
    strictTransportSecurity: {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
  };
}
