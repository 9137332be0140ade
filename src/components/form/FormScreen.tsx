import {useNavigation} from '@react-navigation/native';
import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Keyboard, View} from 'react-native';

import {ClearSnackbar, Screen, type ScreenProps} from '@components/ui';
import {DiscardGuard} from './DiscardGuard';
import {SaveButton} from './SaveButton';

interface FormScreenProps<Values extends FieldValues> extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'actions' | 'children'
> {
  saving: SavingForm<Values>;
  saveLabel?: string;
  destructive?: boolean;
  /** For a form that opens by itself, with the result of the step before. */
  keepsSnackbar?: boolean;
  /** Goes back unless given. */
  onSaved?: () => void;
}

/**
 * A form with Save pinned above the keyboard. To leave it without the question
 * about unsaved changes, as after Delete, call `form.reset()` first.
 */
export function FormScreen<Values extends FieldValues>({
  saving,
  saveLabel,
  destructive,
  keepsSnackbar = false,
  onSaved,
  children,
  ...header
}: FormScreenProps<Values>): ReactNode {
  const navigation = useNavigation();
  const {form} = saving;

  async function save(): Promise<void> {
    // A screen that is sliding away can still be tapped.
    if (!navigation.isFocused() || !(await saving.submit())) return;
    form.reset(form.getValues());
    Keyboard.dismiss();
    if (navigation.isFocused()) (onSaved ?? navigation.goBack)();
  }

  return (
    <Screen
      {...header}
      footer={
        <SaveButton
          saving={saving}
          label={saveLabel}
          destructive={destructive}
          onPress={save}
        />
      }>
      <View className="gap-card pt-2">{children}</View>
      {!keepsSnackbar && <ClearSnackbar />}
      <DiscardGuard form={form} />
    </Screen>
  );
}
