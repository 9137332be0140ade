import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useMerge} from '@ustapad/core/hooks/customers/useMerge';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useToggle} from '@/hooks/useToggle';
import {CustomerSheet} from '@components/customers';
import {BottomSheet, Button, ChoiceRow, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function MergeButton({customerId}: {customerId: Id}): ReactNode {
  const {t} = useTranslation();
  const chooser = useToggle();
  const [twinId, setTwinId] = useState<Id | null>(null);
  return (
    <>
      <Button
        variant="secondary"
        label={t('customers.merge.action')}
        onPress={chooser.open}
      />
      {chooser.isOpen && (
        <CustomerSheet
          exceptId={customerId}
          onChoose={setTwinId}
          onClose={chooser.close}
        />
      )}
      {twinId && (
        <MergeSheet
          keptId={customerId}
          twinId={twinId}
          onClose={() => setTwinId(null)}
        />
      )}
    </>
  );
}

interface MergeSheetProps {
  keptId: Id;
  twinId: Id;
  onClose: () => void;
}

function MergeSheet({keptId, twinId, onClose}: MergeSheetProps): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const navigation = useAppNavigation();
  const {run, isRunning} = useAction();
  const merge = useMerge(keptId, twinId);
  if (!merge) return null;
  const {dropOffer} = merge;

  const confirm = async (): Promise<void> => {
    const isMerged = await run(merge.run, {
      done: resultText(t('customers.merge.done'), 'customers', keptId),
      undo: undo => undo(),
    });
    if (!isMerged) return;
    onClose();
    navigation.goBack();
  };

  return (
    <BottomSheet
      visible
      flush
      title={t('customers.merge.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('customers.merge.confirm')}
          busy={isRunning}
          onPress={confirm}
        />
      }>
      <Text variant="secondary" className="px-card pb-gap">
        {merge.explanation}
      </Text>
      {dropOffer && (
        <ChoiceRow
          title={dropOffer.label}
          subtitle={dropOffer.hint}
          checked={dropOffer.isTicked}
          onPress={dropOffer.toggle}
        />
      )}
      <Text weight="semibold" className="px-card pt-gap">
        {merge.balanceAfter}
      </Text>
    </BottomSheet>
  );
}
