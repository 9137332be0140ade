import {
  useIsPhotoPending,
  usePhotoUri,
} from '@ustapad/core/hooks/ledger/usePhoto';
import {ChevronLeft, ChevronRight, ImageOff} from 'lucide-react';
import {useState, type KeyboardEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '@components/dialogs/Dialog';
import {IconButton} from '@components/ui/Button';
import {EmptyState, Loading} from '@components/ui/EmptyState';

interface PhotoViewerProps {
  photoKeys: string[];
  first?: number;
  onClose(): void;
}

export function PhotoViewer({
  photoKeys,
  first = 0,
  onClose,
}: PhotoViewerProps): ReactNode {
  const {t} = useTranslation();
  const [index, setIndex] = useState(first);
  const total = photoKeys.length;
  const photoKey = photoKeys[index] ?? '';
  const isPending = useIsPhotoPending(photoKey);
  const title = t('photos.position', {position: index + 1, total});
  const step = (by: number): void => setIndex((index + by + total) % total);

  function stepByArrow({key}: KeyboardEvent): void {
    if (key === 'ArrowLeft') step(-1);
    if (key === 'ArrowRight') step(1);
  }

  return (
    <Dialog
      width="wide"
      title={title}
      subtitle={isPending ? t('photos.pending') : undefined}
      onClose={onClose}>
      <div
        onKeyDown={stepByArrow}
        className="flex items-center gap-2 px-3 pb-6">
        {total > 1 && (
          <IconButton
            icon={ChevronLeft}
            label={t('photos.previous')}
            onClick={() => step(-1)}
          />
        )}
        <div className="flex h-[68dvh] min-w-0 flex-1 items-center justify-center">
          <Photo photoKey={photoKey} label={title} />
        </div>
        {total > 1 && (
          <IconButton
            data-first
            icon={ChevronRight}
            label={t('photos.next')}
            onClick={() => step(1)}
          />
        )}
      </div>
    </Dialog>
  );
}

function Photo({
  photoKey,
  label,
}: {
  photoKey: string;
  label: string;
}): ReactNode {
  const {t} = useTranslation();
  const {data: uri, isFetched} = usePhotoUri(photoKey);
  if (uri)
    return (
      <img
        src={uri}
        alt={label}
        className="max-h-full rounded-control object-contain"
      />
    );
  return isFetched ? (
    <EmptyState icon={ImageOff} title={t('photos.notHere')} />
  ) : (
    <Loading />
  );
}
