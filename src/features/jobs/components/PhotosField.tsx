import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldFrame} from '@components/form';
import {ActionPill, Banner} from '@components/ui';
import type {PhotoAdding} from '../hooks/usePhotoAdding';
import {PhotoGrid} from './PhotoGrid';

interface PhotosFieldProps {
  job: JobForm;
  adding: PhotoAdding;
}

export function PhotosField({job, adding}: PhotosFieldProps): ReactNode {
  const {t} = useTranslation();
  const photoKeys = useWatch({control: job.form.control, name: 'photoKeys'});
  const spare = job.sparePhotos;
  const room = LIMITS.photosPerJob - photoKeys.length;

  return (
    <FieldFrame
      label={t('photos.title')}
      hint={
        room > 0 ? undefined : t('photos.tooMany', {max: LIMITS.photosPerJob})
      }>
      <PhotoGrid job={job} />
      {spare && (
        <Banner
          kind="warning"
          message={spare.message}
          action={
            spare.add && {label: t('photos.spare.add'), onPress: spare.add}
          }
          secondaryAction={{
            label: t('photos.spare.discard'),
            onPress: spare.discard,
          }}
        />
      )}
      {room > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <ActionPill
            icon="camera-outline"
            label={t('photos.camera')}
            disabled={adding.isBusy}
            onPress={adding.fromCamera}
          />
          <ActionPill
            icon="image-multiple-outline"
            label={t('photos.gallery')}
            disabled={adding.isBusy}
            onPress={() => adding.fromGallery(room)}
          />
        </View>
      )}
    </FieldFrame>
  );
}
