import type {Stop} from '@ustapad/core/domain/visits/dayList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenMap} from '@/hooks/useOpenMap';
import {ActionSheet, type SheetAction} from '@components/ui';

interface StopMenuProps {
  stop: Stop;
  onChoose: (sheet: 'finish' | 'move') => void;
  onClose: () => void;
}

export function StopMenu({stop, onChoose, onClose}: StopMenuProps): ReactNode {
  const {t} = useTranslation();
  const openMap = useOpenMap();
  const {name, address} = stop.ledger.customer;
  const actions: SheetAction[] = [];
  if (stop.visit.regularJobId !== null)
    actions.push({
      icon: 'pencil-outline',
      label: t('dayList.once.title'),
      onPress: () => onChoose('finish'),
    });
  actions.push({
    icon: 'calendar-arrow-right',
    label: t('dayList.move.one'),
    onPress: () => onChoose('move'),
  });
  if (address)
    actions.push({
      icon: 'map-marker-outline',
      label: t('dayList.showMap'),
      description: address,
      onPress: () => openMap(address),
    });

  return (
    <ActionSheet visible title={name} actions={actions} onClose={onClose} />
  );
}
