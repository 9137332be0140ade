import type {RequestListener, ServerResponse} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';

import {ERROR_STATUS, type ApiErrorCode} from '@ustapad/core/contract/errors';

export interface Conditions {
  delayMs?: number;
  /** Drops new requests without a reply, and cuts those under way. */
  offline?: boolean;
  /** Answers with this error instead of reaching the app. */
  refusal?: ApiErrorCode;
  /** Affects only requests that begin so, such as `POST /media`. */
  only?: string;
}

/** Sits between the socket and the app, as a bad network would. */
export class ConditionsSwitch {
  private conditions: Conditions = {};
  private readonly underWay = new Set<ServerResponse>();

  /** Replaces the conditions. `{}` makes everything work again. */
  set(conditions: Conditions): void {
    this.conditions = conditions;
    for (const response of this.underWay) {
      if (this.conditionsFor(response).offline) response.destroy();
    }
  }

  before(app: RequestListener): RequestListener {
    return async (request, response) => {
      this.underWay.add(response);
      response.once('close', () => this.underWay.delete(response));

      const {delayMs, offline, refusal} = this.conditionsFor(response);
      if (delayMs) await sleep(delayMs, undefined, {ref: false});
      if (offline || response.destroyed) response.destroy();
      else if (refusal) refuse(response, refusal);
      else app(request, response);
    };
  }

  private conditionsFor({req}: ServerResponse): Conditions {
    const {only = ''} = this.conditions;
    return `${req.method} ${req.url}`.startsWith(only) ? this.conditions : {};
  }
}

function refuse(response: ServerResponse, code: ApiErrorCode): void {
  response
    .writeHead(ERROR_STATUS[code], {'content-type': 'application/json'})
    .end(JSON.stringify({code, message: 'Refused by the stand-in server.'}));
}
