import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from './Button';
import {Overlay} from './Overlay';
import {Text} from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called on either answer, before `onConfirm`. */
  onClose: () => void;
}

/** Only for what destroys data. Results go in the snackbar. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const {t} = useTranslation();
  if (!visible) return null;

  return (
    <Overlay placement="center" onClose={onClose}>
      <View role="alertdialog" className="m-6 shrink rounded-sheet bg-card">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 p-page">
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text tone="muted" className="mb-gap">
            {message}
          </Text>
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
