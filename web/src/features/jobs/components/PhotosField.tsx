import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {
  useIsPhotoPending,
  usePhotoUri,
} from '@ustapad/core/hooks/ledger/usePhoto';
import {CloudUpload, ImageIcon, ImagePlus, X} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldGroup} from '@components/form/Field';
import {FileDrop} from '@components/form/FileDrop';
import type {PhotoPicking} from '../hooks/usePhotoPicking';
import {PhotoViewer} from './PhotoViewer';

export function PhotosField({
  form,
  picking,
}: Pick<JobForm, 'form'> & {picking: PhotoPicking}): ReactNode {
  const {t} = useTranslation();
  const {value: keys, onChange: setKeys} = useController({
    control: form.control,
    name: 'photoKeys',
  }).field;
  const [viewed, setViewed] = useState<number | null>(null);

  return (
    <FieldGroup label={t('photos.title')} error={picking.problem}>
      {keys.map((key, index) => (
        <div key={key} className="relative mr-1">
          <Thumbnail
            photoKey={key}
            label={t('photos.position', {
              position: index + 1,
              total: keys.length,
            })}
            onClick={() => setViewed(index)}
          />
          <button
            type="button"
            aria-label={t('photos.remove', {position: index + 1})}
            onClick={() => setKeys(keys.filter(other => other !== key))}
            className="absolute -right-2 -top-2 grid size-6 place-items-center rounded-full bg-ink text-inverse ring-2 ring-card hover:bg-overdue">
            <X size={13} />
          </button>
        </div>
      ))}
      <FileDrop
        multiple
        icon={ImagePlus}
        label={t('photos.add')}
        accept="image/*"
        onFiles={picking.add}
      />
      {viewed !== null && (
        <PhotoViewer
          photoKeys={keys}
          first={viewed}
          onClose={() => setViewed(null)}
        />
      )}
    </FieldGroup>
  );
}

function Thumbnail({
  photoKey,
  label,
  onClick,
}: {
  photoKey: string;
  label: string;
  onClick(): void;
}): ReactNode {
  const {t} = useTranslation();
  const {data: uri} = usePhotoUri(photoKey);
  const isPending = useIsPhotoPending(photoKey);
  return (
    <button
      type="button"
      aria-label={label}
      title={isPending ? t('photos.pending') : undefined}
      onClick={onClick}
      className="grid size-16 place-items-center overflow-hidden rounded-control bg-shade text-muted">
      {uri ? (
        <img src={uri} alt="" className="size-16 object-cover" />
      ) : (
        <ImageIcon size={20} />
      )}
      {isPending && (
        <CloudUpload
          size={22}
          className="absolute bottom-1 left-1 rounded-full bg-card p-1 text-owed"
        />
      )}
    </button>
  );
}
