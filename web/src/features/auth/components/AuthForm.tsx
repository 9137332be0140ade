import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import type {ReactNode, SyntheticEvent} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Link, useLocation} from 'react-router';

import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {TabTitle} from '@components/ui/Page';

/** What password managers look for in an email field. */
export const EMAIL_FIELD = {
  name: 'email',
  type: 'email',
  autoComplete: 'username',
  autoFocus: true,
} as const;

interface AuthFormProps<Values extends FieldValues> {
  title: string;
  intro: string;
  saving: SavingForm<Values>;
  submitLabel: string;
  onSaved?(): void;
  children: ReactNode;
}

export function AuthForm<Values extends FieldValues>({
  title,
  intro,
  saving,
  submitLabel,
  onSaved,
  children,
}: AuthFormProps<Values>): ReactNode {
  async function submit(event: SyntheticEvent): Promise<void> {
    event.preventDefault();
    if (await saving.submit()) onSaved?.();
  }

  return (
    <form
      noValidate
      onSubmit={event => void submit(event)}
      className="flex flex-col gap-4">
      <TabTitle title={title} />
      <div className="mb-2">
        <h1 className="text-title font-bold tracking-tight">{title}</h1>
        <p className="mt-1 text-muted">{intro}</p>
      </div>
      {children}
      <Notice kind="error">{saving.failure?.message}</Notice>
      <Button
        type="submit"
        variant="primary"
        isBusy={saving.isSaving}
        className="mt-2 h-12">
        {submitLabel}
      </Button>
    </form>
  );
}

/** Carries along the page that is wanted after signing in. */
export function AuthLink({
  to,
  className = 'link inline-block py-2',
  children,
}: {
  to: string;
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Link to={to} state={useLocation().state} className={className}>
      {children}
    </Link>
  );
}
