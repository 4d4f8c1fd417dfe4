import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { isRefusal } from '@/lib/api/failures';
import { showFailure } from '@/lib/toast';
import { revealFirstError } from './first-error';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** Puts the server's complaints at their fields, and any other failure in a toast. */
  showFailure: (error: Error) => void;
};

/** A form checked by the same schema that the server checks the request with. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): SchemaForm<Input, Output> {
  // `useForm` changes one object in place, so a memoised copy would keep the first `formState`.
  'use no memo';
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
  return {
    ...form,
    handleSubmit: (onValid, onInvalid) =>
      form.handleSubmit(onValid, (errors, event) => {
        revealFirstError();
        return onInvalid?.(errors, event);
      }),
    showFailure: (error) => {
      const complaints = Object.entries((isRefusal(error) && error.details.fields) || {}).filter(
        ([name]) => get(form.getValues(), name) !== undefined,
      );
      if (complaints.length === 0) return showFailure(error);
      for (const [name, message] of complaints) form.setError(name as Path<Input>, { message });
      revealFirstError();
    },
  };
}
