import {
  READY_TEMPLATE_IDS,
  type MessageTemplate,
} from '@ustapad/core/domain/messages/templates';

export function aReminder(name = 'Gentle reminder'): MessageTemplate {
  return {
    id: READY_TEMPLATE_IDS.gentle,
    name,
    body: 'Hello {name}, please pay {amountDue} for {owedFor}.',
  };
}
