import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react';
import {
  useState,
  type ChangeEvent,
  type DragEvent,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';

interface FileDropProps {
  icon: LucideIcon;
  label: string;
  accept: string;
  multiple?: boolean;
  onFiles(files: [File, ...File[]]): void;
}

/** Takes files that are chosen, or dropped on it. */
export function FileDrop({
  icon: Icon,
  label,
  onFiles,
  ...input
}: FileDropProps): ReactNode {
  const {t} = useTranslation();
  const [isHovered, setIsHovered] = useState(false);

  function take(files: FileList | null): void {
    const [first, ...others] = files ?? [];
    if (first) onFiles([first, ...others]);
  }

  function choose({target}: ChangeEvent<HTMLInputElement>): void {
    take(target.files);
    // Otherwise the same file could not be chosen twice.
    target.value = '';
  }

  function follow(event: DragEvent): void {
    event.preventDefault();
    setIsHovered(event.type === 'dragover');
    if (event.type === 'drop') take(event.dataTransfer.files);
  }

  return (
    <label
      onDragOver={follow}
      onDragLeave={follow}
      onDrop={follow}
      className={clsx(
        'relative flex min-h-16 grow cursor-pointer flex-wrap content-center items-center justify-center gap-x-2 rounded-control border border-dashed px-4 py-2 outline-2 outline-offset-2 outline-brand hover:bg-brand-tint has-[:focus-visible]:outline',
        isHovered ? 'border-brand bg-brand-tint' : 'border-placeholder',
      )}>
      <input
        type="file"
        aria-label={label}
        onChange={choose}
        className="sr-only"
        {...input}
      />
      <Icon size={18} className="text-brand" />
      <span className="font-semibold text-brand">{label}</span>
      <span className="text-muted max-md:hidden">{t('web.orDrop')}</span>
    </label>
  );
}
