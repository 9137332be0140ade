import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';

export function Warnings({
  warnings,
  onRefresh,
}: {
  warnings: string[];
  onRefresh?: () => void;
}): ReactNode {
  const {t} = useTranslation();
  if (warnings.length === 0) return null;
  const bullet = warnings.length > 1 ? '• ' : '';
  const lines = warnings.map(warning => bullet + warning);
  return (
    <Banner
      kind="warning"
      message={lines.join('\n')}
      action={
        onRefresh && {label: t('messages.warnings.refresh'), onPress: onRefresh}
      }
    />
  );
}
