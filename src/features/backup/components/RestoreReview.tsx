import type {RestoreFlow} from '@ustapad/core/features/backup/hooks/useRestore';
import type {RestorePreview} from '@ustapad/core/features/backup/restore/describeRestore';
import {RESTORE_MODES} from '@ustapad/core/features/backup/restore/wantedRecords';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {TextBox} from '@components/form';
import {Banner, Button, Screen, SegmentedTabs, Text} from '@components/ui';
import {RestoreChanges} from './RestoreChanges';

interface RestoreReviewProps {
  flow: RestoreFlow;
  preview: RestorePreview;
}

export function RestoreReview({flow, preview}: RestoreReviewProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('backup.restore.title')}
      subtitle={preview.title}
      footer={
        preview.changesNothing ? (
          <Banner message={t('backup.restore.changesNothing')} />
        ) : (
          <RestoreControls flow={flow} />
        )
      }>
      <SegmentedTabs
        options={RESTORE_MODES.map(value => ({
          value,
          label: t(`backup.modes.${value}`),
        }))}
        value={flow.mode}
        onChange={flow.setMode}
      />
      <Text variant="secondary">{t(`backup.modeHints.${flow.mode}`)}</Text>
      {flow.mode === 'replace' && (
        <Banner kind="warning" message={t('backup.restore.replaceWarning')} />
      )}
      <RestoreChanges rows={preview.rows} />
      <Button
        variant="text"
        label={t('backup.restore.chooseAnother')}
        onPress={flow.reset}
      />
    </Screen>
  );
}

function RestoreControls({flow}: {flow: RestoreFlow}): ReactNode {
  const {t} = useTranslation();
  const isReplacing = flow.mode === 'replace';
  return (
    <>
      {flow.failure ? <Banner kind="error" message={flow.failure} /> : null}
      {isReplacing && (
        <TextBox
          label={t('backup.restore.confirmationLabel', {
            word: flow.confirmationWord,
          })}
          value={flow.confirmation}
          onChangeText={flow.setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Button
        variant={isReplacing ? 'danger' : 'primary'}
        label={t('backup.restore.submit')}
        disabled={!flow.canRestore}
        onPress={flow.restore}
      />
    </>
  );
}
