import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import {dueForReminder} from '@ustapad/core/domain/messages/dueForReminder';
import {
  READY_TEMPLATE_IDS,
  type MessageTemplate,
} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import {useTemplates} from '@ustapad/core/hooks/messages/useTemplates';
import {useSelection} from '@ustapad/core/hooks/useSelection';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog} from '@/store/dialog.store';
import {Dialog, DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {CheckRow} from '@components/form/CheckRow';
import {Button} from '@components/ui/Button';
import {TemplateChoices} from '../TemplateChoices';
import {RecipientRow} from './RecipientRow';

interface RemindSetupProps {
  query: CustomerQuery;
  /** These customers, in place of the filter's. */
  customerIds?: Id[];
  isAboutVisits?: boolean;
  onStart(template: MessageTemplate, customerIds: Id[]): void;
}

export function RemindSetup({
  query,
  customerIds,
  isAboutVisits,
  onStart,
}: RemindSetupProps): ReactNode {
  const {t} = useTranslation();
  const {state} = useAccount().db;
  const templates = useTemplates();
  const reminder = query.overdue ? 'overdue' : 'gentle';
  const [templateId, setTemplateId] = useState(
    READY_TEMPLATE_IDS[isAboutVisits ? 'comingTomorrow' : reminder],
  );
  const template = templates.find(({id}) => id === templateId) ?? templates[0];
  const customers = useCustomerList(query);
  const selection = useSelection(
    () => customerIds ?? dueForReminder(customers, state.getState()),
  );
  const listedIds = customerIds ?? customers.map(({id}) => id);
  const tickedIds = listedIds.filter(selection.has);
  const count = tickedIds.length;

  return (
    <Dialog
      title={t(
        isAboutVisits ? 'dayList.messageEveryone' : 'messages.bulk.remindThem',
      )}
      onClose={closeDialog}>
      <DialogBody>
        <p className="text-muted">
          {t('messages.bulk.hint')}{' '}
          {!customerIds && t('messages.bulk.notTicked')}
        </p>
        <TemplateChoices
          templates={templates}
          chosenId={template?.id ?? ''}
          onChoose={setTemplateId}
        />
        <div
          role="group"
          aria-label={t('messages.bulk.chooseRecipients')}
          className="divide-y">
          <CheckRow
            isChecked={count > 0 && count === listedIds.length}
            onChange={isOn => selection.set(listedIds, isOn)}>
            <span className="flex-1 font-medium">{t('common.selectAll')}</span>
            <span className="text-muted">
              {t('customers.count', {count: listedIds.length})}
            </span>
          </CheckRow>
          {listedIds.map(id => (
            <CheckRow
              key={id}
              isChecked={selection.has(id)}
              onChange={isOn => selection.set([id], isOn)}>
              <RecipientRow customerId={id} />
            </CheckRow>
          ))}
        </div>
      </DialogBody>
      <DialogFooter>
        <Button
          data-first
          variant="primary"
          disabled={count === 0 || !template}
          onClick={() => template && onStart(template, tickedIds)}>
          {count > 0
            ? t('messages.bulk.start', {count})
            : t('messages.bulk.nobodyChosen')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
