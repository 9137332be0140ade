import {usePreventRemove} from '@react-navigation/native';
import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import {startRun} from '@ustapad/core/domain/messages/bulkSend';
import {dueForReminder} from '@ustapad/core/domain/messages/dueForReminder';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useCustomerList} from '@ustapad/core/hooks/customers/useCustomerList';
import {useSelection} from '@ustapad/core/hooks/useSelection';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Button, Screen} from '@components/ui';
import type {BulkMessage} from '../../bulkMessage.repository';
import {TemplateList} from '../templates/TemplateList';
import {TemplatesButton} from '../templates/TemplatesButton';
import {RecipientChooser} from './RecipientChooser';

/** First the template and then the recipients. Back goes one step. */
export function BulkSetup({
  firstQuery,
  isReminding,
  customerIds,
  onStart,
}: {
  firstQuery: CustomerQuery;
  isReminding: boolean;
  customerIds?: Id[];
  onStart: (bulk: BulkMessage) => void;
}): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const [template, setTemplate] = useState<MessageTemplate | null>(null);
  const filtered = useCustomerList(firstQuery);
  const selection = useSelection(() =>
    isReminding
      ? dueForReminder(filtered, db.state.getState())
      : (customerIds ?? []),
  );
  const count = selection.ids.size;
  usePreventRemove(template !== null, () => setTemplate(null));

  function start({id, name, body}: MessageTemplate): void {
    const run = startRun(body, selection.ids, db.state.getState());
    onStart({run, templateId: id, templateName: name});
  }

  if (!template)
    return (
      <Screen
        scroll={false}
        title={t('messages.bulk.title')}
        subtitle={t('messages.chooseTemplate')}
        actions={<TemplatesButton />}>
        <TemplateList
          header={<Banner icon="whatsapp" message={t('messages.bulk.hint')} />}
          onPress={setTemplate}
        />
      </Screen>
    );
  return (
    <Screen
      scroll={false}
      title={t('messages.bulk.chooseRecipients')}
      subtitle={template.name}
      footer={
        <Button
          label={
            count > 0
              ? t('messages.bulk.start', {count})
              : t('messages.bulk.nobodyChosen')
          }
          disabled={count === 0}
          onPress={() => start(template)}
        />
      }>
      <RecipientChooser
        firstQuery={firstQuery}
        customerIds={customerIds}
        selection={selection}
      />
    </Screen>
  );
}
