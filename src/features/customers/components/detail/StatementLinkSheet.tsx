import type {Id} from '@ustapad/core/domain/records/fields';
import {useStatementLink} from '@ustapad/core/hooks/statementLinks/useStatementLink';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useServices} from '@/providers/ServicesProvider';
import {Banner, BottomSheet, Button, Text} from '@components/ui';

interface StatementLinkSheetProps {
  customerId: Id;
  onClose: () => void;
}

export function StatementLinkSheet({
  customerId,
  onClose,
}: StatementLinkSheetProps): ReactNode {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const link = useStatementLink(customerId);
  const copying = useAction();
  const stopping = useAction();

  async function copy(): Promise<void> {
    clipboard.copy(await link.share());
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('statementLink.title')}
      onClose={onClose}
      footer={
        <>
          {link.isOpen && (
            <Button
              variant="secondary"
              icon="link-variant-off"
              label={t('statementLink.stop')}
              busy={stopping.isRunning}
              onPress={() =>
                stopping.run(link.stop, {done: t('statementLink.stopped')})
              }
            />
          )}
          <Button
            icon="content-copy"
            label={t('statementLink.copy')}
            busy={copying.isRunning}
            onPress={() => copying.run(copy, {done: t('statementLink.copied')})}
          />
        </>
      }>
      <Text variant="secondary">{t('statementLink.about')}</Text>
      <Banner
        kind={link.retry ? 'error' : 'info'}
        message={link.status}
        action={link.retry && {label: t('common.retry'), onPress: link.retry}}
      />
    </BottomSheet>
  );
}
