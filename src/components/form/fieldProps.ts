import type {Control, FieldPath, FieldValues} from 'react-hook-form';

/** Binds a field to one of a react-hook-form form's values. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}
