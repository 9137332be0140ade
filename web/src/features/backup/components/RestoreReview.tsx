import type {RestoreFlow} from '@ustapad/core/features/backup/hooks/useRestore';
import type {RestorePreview} from '@ustapad/core/features/backup/restore/describeRestore';
import {RESTORE_MODES} from '@ustapad/core/features/backup/restore/wantedRecords';
import {RESTORE_OUTCOME_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Choices} from '@components/form/ChoiceField';
import {Field, FieldGroup} from '@components/form/Field';
import {ListRow} from '@components/ui/ListRow';
import {Notice} from '@components/ui/Notice';
import {Pill} from '@components/ui/Pill';

export function RestoreReview({
  flow,
  preview,
}: {
  flow: RestoreFlow;
  preview: RestorePreview;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <FieldGroup label={t('backup.restore.mode')}>
        <Choices
          choices={RESTORE_MODES.map(value => ({
            value,
            label: t(`backup.modes.${value}`),
          }))}
          value={flow.mode}
          onChange={flow.setMode}
        />
        <p className="w-full text-muted">
          {t(`backup.modeHints.${flow.mode}`)} {t('backup.restore.photos')}
        </p>
      </FieldGroup>
      <ul aria-label={t('backup.restore.changes')}>
        {preview.rows.map(({collection, label, holds, outcomes}) => (
          <ListRow
            key={collection}
            title={
              <>
                {label}{' '}
                <span className="ml-2 font-normal text-muted">{holds}</span>
              </>
            }>
            <div className="flex items-end gap-1 max-md:flex-col">
              {outcomes.map(({outcome, text}) => (
                <Pill key={outcome} tone={RESTORE_OUTCOME_TONES[outcome]}>
                  {text}
                </Pill>
              ))}
            </div>
          </ListRow>
        ))}
      </ul>
      <Notice kind="info">
        {preview.changesNothing && t('backup.restore.changesNothing')}
      </Notice>
      {flow.mode === 'replace' && (
        <>
          <Notice kind="warning">{t('backup.restore.replaceWarning')}</Notice>
          <Field
            label={t('backup.restore.confirmationLabel', {
              word: flow.confirmationWord,
            })}>
            {control => (
              <input
                {...control}
                autoComplete="off"
                value={flow.confirmation}
                onChange={event => flow.setConfirmation(event.target.value)}
                className="input max-w-xs"
              />
            )}
          </Field>
        </>
      )}
    </>
  );
}
