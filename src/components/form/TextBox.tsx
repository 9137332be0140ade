import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';

import {useColors} from '@theme/useColors';
import {EveryTapCounts} from '@components/ui';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';

type Input = ComponentRef<typeof TextInput>;

export interface TextBoxProps extends Omit<
  TextInputProps,
  'className' | 'style'
> {
  label: string;
  hint?: string;
  error?: string;
  inline?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For the amount that a form is about. */
  large?: boolean;
  /** With `multiline`, for the text that a screen is about. */
  tall?: boolean;
  ref?: Ref<Input | null>;
}

/** A labelled input. In a form, use `TextField`, which binds it. */
export function TextBox({
  label,
  hint,
  error,
  inline,
  leading,
  trailing,
  large = false,
  tall = false,
  onFocus,
  onBlur,
  ref,
  ...input
}: TextBoxProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const field = useRef<Input>(null);
  useImperativeHandle<Input | null, Input | null>(ref, () => field.current, []);
  const type = large ? 'min-h-amount text-title font-bold' : 'text-body';
  const lines = tall ? 'min-h-36' : 'min-h-24';
  const height = input.multiline ? `max-h-48 py-card ${lines}` : 'py-0';

  return (
    <FieldFrame label={label} hint={hint} error={error} inline={inline}>
      <EveryTapCounts>
        <FieldBox hasError={error !== undefined} isFocused={isFocused}>
          {leading}
          <TextInput
            ref={field}
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.muted}
            textAlignVertical={input.multiline ? 'top' : 'center'}
            maxFontSizeMultiplier={large ? 1.2 : 1.6}
            {...input}
            onFocus={event => {
              setIsFocused(true);
              // iOS obeys this prop only in `focus()`, not with `autoFocus`.
              if (input.selectTextOnFocus && Platform.OS === 'ios')
                field.current?.setSelection(0, input.value?.length ?? 0);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            className={`min-w-0 flex-1 self-stretch pr-3 text-ink ${leading ? 'pl-2' : 'pl-card'} ${type} ${height}`}
          />
          {trailing}
        </FieldBox>
      </EveryTapCounts>
    </FieldFrame>
  );
}
