import {usePreventRemove} from '@react-navigation/native';
import type {TaskState} from '@ustapad/core/hooks/useLongTask';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {ProgressBar} from './ProgressBar';
import {Screen} from './Screen';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {Spinner} from './Spinner';
import {Text} from './Text';

interface ProgressScreenProps {
  title: string;
  progress: NonNullable<TaskState['progress']>;
}

/** Takes a screen's place while its long task runs, and cannot be left midway. */
export function ProgressScreen({
  title,
  progress: {label, ratio},
}: ProgressScreenProps): ReactNode {
  const {t} = useTranslation();
  const snackbar = useSnackbar();
  useAnnouncement(label);
  // Finished work may still wait on a share sheet, which must not trap the user.
  usePreventRemove(ratio !== 1, () => snackbar.show(t('data.working.wait')));

  return (
    <Screen title={title}>
      <View className="grow justify-center gap-card px-card pb-16">
        <Spinner size="large" />
        <Text variant="section" className="text-center">
          {label}
        </Text>
        <View className="h-2">
          {ratio !== null && <ProgressBar fraction={ratio} label={label} />}
        </View>
        <Text variant="secondary" className="text-center">
          {t('data.working.keepOpen')}
        </Text>
      </View>
    </Screen>
  );
}
