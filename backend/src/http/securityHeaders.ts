import type {onRequestHookHandler} from 'fastify';
import helmet, {type HelmetOptions} from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
const GOOGLE_IDENTITY = 'https://accounts.google.com/gsi/';

/** No request is upgraded to HTTPS, so the panel also works on localhost. */
function policyFor(hasGoogle: boolean): HelmetOptions {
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

/** Fastify's own plugin for Helmet would parse the policy on every request. */
export function securityHeaders(hasGoogle: boolean): onRequestHookHandler {
  const setHeaders = helmet(policyFor(hasGoogle));
  return (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done());
}
