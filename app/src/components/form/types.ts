import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds an input to one field of a `useSchemaForm` form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
