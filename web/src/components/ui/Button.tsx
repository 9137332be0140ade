import {clsx} from 'clsx';
import {LoaderCircle, type LucideIcon} from 'lucide-react';
import type {ComponentProps, ReactNode} from 'react';

import {isRepeatClick} from './isRepeatClick';

const VARIANTS = {
  primary: 'border-transparent bg-brand text-inverse hover:bg-brand-pressed',
  secondary: 'border-edge bg-card text-ink hover:bg-shade-faint',
  quiet: 'border-transparent text-muted hover:bg-shade hover:text-ink',
  danger: 'border-transparent bg-overdue text-inverse hover:bg-overdue-pressed',
  quietDanger: 'border-transparent text-overdue hover:bg-overdue-tint',
};
export type ButtonVariant = keyof typeof VARIANTS;

/** Also for a link that looks like a button. */
export function buttonClass(
  variant: ButtonVariant = 'secondary',
  isSmall = false,
): string {
  return clsx(
    'inline-flex min-h-touch items-center justify-center gap-2 rounded-control border py-1 font-semibold active:opacity-80 disabled:pointer-events-none disabled:opacity-50',
    isSmall ? 'px-3 md:min-h-chip' : 'px-4',
    VARIANTS[variant],
  );
}

interface ButtonProps extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isSmall?: boolean;
  /** Unlike `disabled`, this keeps the focus on the button. */
  isBusy?: boolean;
}

/** A double click acts once. */
export function Button({
  variant,
  icon: Icon,
  isSmall,
  isBusy,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-busy={isBusy}
      onClick={event =>
        isRepeatClick(event) ? event.preventDefault() : onClick?.(event)
      }
      className={clsx(buttonClass(variant, isSmall), className)}
      {...props}>
      {isBusy ? (
        <LoaderCircle size={16} className="animate-spin" />
      ) : (
        Icon && <Icon size={16} />
      )}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({
  icon: Icon,
  label,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'inline-grid size-11 shrink-0 place-items-center rounded-control text-muted hover:bg-border/70 hover:text-ink active:opacity-80 md:size-9',
        className,
      )}
      {...props}>
      <Icon size={17} />
    </button>
  );
}
