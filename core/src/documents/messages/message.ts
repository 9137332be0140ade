import type {Ledger} from '../../domain/ledger/ledger';
import {
  fillTemplate,
  unknownPlaceholders,
} from '../../domain/messages/templates';
import type {Settings} from '../../domain/records/records';
import {formatterFor} from '../../i18n/format';
import {translatorFor} from '../../i18n/i18n';

export interface Message {
  text: string;
  /** In the user's language. If there are any, show them before the message goes out. */
  warnings: string[];
}

export function composeMessage(
  body: string,
  ledger: Ledger,
  settings: Settings,
): Message {
  const t = translatorFor(settings.language);
  const format = formatterFor(settings.language, settings.currency);
  const {text, holes, callsCreditADebt} = fillTemplate(body, {
    ledger,
    settings,
    format,
  });
  const warnings: string[] = [
    ...holes.map(hole => t(`messages.warnings.holes.${hole}`)),
    ...unknownPlaceholders(body).map(typed =>
      t('messages.warnings.unknownPlaceholder', {typed}),
    ),
  ];
  if (callsCreditADebt)
    warnings.push(
      t('messages.warnings.credit', {amount: format.money(-ledger.balance)}),
    );
  return {text, warnings};
}
