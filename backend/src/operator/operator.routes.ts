import {
  LEGAL_PAGES,
  LEGAL_PATHS,
  type OperatorReply,
} from '@ustapad/core/contract/operator';
import {legalPage} from '@ustapad/core/documents/legal/legalPage';
import {LEGAL_CSS} from '@ustapad/core/documents/legal/legalStyles';
import type {ServerFacts} from '@ustapad/core/documents/legal/wording';
import {LANGUAGES} from '@ustapad/core/domain/records/records';
import type {FastifyInstance} from 'fastify';

import {END_REASON_LIFE, SESSION_IDLE_LIFE} from '../auth/session.service';
import {DAY} from '../clock';
import {preferredLanguage} from '../http/preferredLanguage';
import {HTML, scriptlessPolicy} from '../http/scriptlessPage';
import type {Services} from '../services';

const POLICY = scriptlessPolicy(LEGAL_CSS);

interface PageRequest {
  Querystring: {lang?: unknown};
}

/** Who runs this server, and the pages that the stores require of them. */
export async function operatorRoutes(
  app: FastifyInstance,
  {operator, google}: Services,
): Promise<void> {
  const facts: ServerFacts = {
    operator,
    hasGoogle: google.webClientId !== null,
    idleDeviceDays: SESSION_IDLE_LIFE / DAY,
    endedSessionDays: END_REASON_LIFE / DAY,
  };

  app.get('/operator', (): OperatorReply => ({email: operator.email}));

  for (const page of LEGAL_PAGES) {
    app.get<PageRequest>(LEGAL_PATHS[page], (request, reply) => {
      const language =
        LANGUAGES.find(known => known === request.query.lang) ??
        preferredLanguage(request);
      return reply
        .type(HTML)
        .header('content-security-policy', POLICY)
        .send(legalPage(page, language, facts));
    });
  }
}
