import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, View} from 'react-native';

import {useAppNavigation} from '@navigation/useAppNavigation';
import {PhotoThumbnail} from './PhotoThumbnail';

export function PhotoGrid({job}: {job: JobForm}): ReactNode {
  const navigation = useAppNavigation();
  const saved = useBook(book => book.records.jobs.get(job.jobId));
  const {field} = useController({control: job.form.control, name: 'photoKeys'});
  const photoKeys = field.value;

  function open(index: number): void {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', {photoKeys, index});
  }

  if (photoKeys.length === 0) return null;
  return (
    <View className="-mx-1 -mt-1 flex-row flex-wrap">
      {photoKeys.map((key, index) => (
        <View key={key} className="w-[33.3%] p-1">
          <PhotoThumbnail
            photoKey={key}
            position={index + 1}
            total={photoKeys.length}
            isSaved={saved?.photoKeys.includes(key) ?? false}
            onOpen={() => open(index)}
            onRemove={() =>
              field.onChange(photoKeys.filter(other => other !== key))
            }
          />
        </View>
      ))}
    </View>
  );
}
