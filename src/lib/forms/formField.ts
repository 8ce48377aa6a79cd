import { z } from 'zod';

/** A text field of a form: the text that it starts with, and the schema that parses its text. */
export interface FormField<Value> {
  initialText: string;
  schema: z.ZodType<Value, string>;
}

/**
 * Creates a field that yields `storedValue` while its text equals `initialText`, and otherwise
 * applies `schema`. `initialText` is rounded, so parsing it back would change the stored value.
 */
export function keepStoredValue<Value>(
  storedValue: Value,
  initialText: string,
  schema: z.ZodType<Value, string>,
): FormField<Value> {
  return {
    initialText,
    schema: z.string().transform((text, context) => {
      if (text === initialText) return storedValue;
      const result = schema.safeParse(text);
      if (result.success) return result.data;
      context.addIssue(result.error.issues[0].message);
      return z.NEVER;
    }),
  };
}

/** The arguments of react-hook-form's `useForm`: initial input, and the schema that parses it. */
export interface FormDefinition<Input, Output> {
  defaultValues: Input;
  schema: z.ZodType<Output, Input>;
}
