import {useLayoutEffect} from 'react';

import {useSnackbar} from '@/providers/SnackbarProvider';

/** Goes in a form, where an earlier message would cover a field and seem to be about it. */
export function ClearSnackbar(): null {
  const snackbar = useSnackbar();
  useLayoutEffect(() => snackbar.clear(), [snackbar]);
  return null;
}
