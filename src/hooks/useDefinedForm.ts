import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { FormDefinition } from '@/lib/forms/formField';

/** Starts from the default values of the first render, and validates with the latest schema. */
export function useDefinedForm<Input extends FieldValues, Output>({
  defaultValues,
  schema,
}: FormDefinition<Input, Output>): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: zodResolver(schema),
  });
}
