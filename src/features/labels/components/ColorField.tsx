import type {LabelValues} from '@ustapad/core/forms/customers/useLabelForm';
import {labelColors} from '@ustapad/core/theme/tokens';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {FieldFrame} from '@components/form';
import type {FieldProps} from '@components/form/fieldProps';
import {Icon} from '@components/ui';

const COLOR_NAMES = Object.keys(labelColors) as (keyof typeof labelColors)[];

export function ColorField({
  control,
}: Pick<FieldProps<LabelValues>, 'control'>): ReactNode {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'color'});

  return (
    <FieldFrame label={t('labels.color')}>
      <View role="radiogroup" className="flex-row flex-wrap justify-between">
        {COLOR_NAMES.map(name => {
          const color = labelColors[name];
          const isChosen = color === field.value;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`labels.colors.${name}`)}
              aria-checked={isChosen}
              onPress={() => field.onChange(color)}
              className="h-11 w-11 p-1 active:opacity-70">
              <View
                className="flex-1 items-center justify-center rounded-full"
                style={{backgroundColor: color}}>
                {isChosen && <Icon name="check" tone="white" />}
              </View>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
