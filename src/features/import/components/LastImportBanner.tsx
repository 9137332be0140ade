import type {ImportFlow} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {Banner, ConfirmDialog} from '@components/ui';

/** Offers to undo this phone's last import, for as long as any of it is left. */
export function LastImportBanner({flow}: {flow: ImportFlow}): ReactNode {
  const {t} = useTranslation();
  const question = useToggle();
  if (flow.undoable === 0) return null;

  return (
    <>
      <Banner
        icon="history"
        message={t('spreadsheet.choose.lastImport', {count: flow.undoable})}
        action={{label: t('spreadsheet.result.undo'), onPress: question.open}}
      />
      <ConfirmDialog
        visible={question.isOpen}
        title={t('data.import.undoTitle')}
        message={t('spreadsheet.result.undoHint')}
        confirmLabel={t('common.remove')}
        onConfirm={flow.undo}
        onClose={question.close}
      />
    </>
  );
}
