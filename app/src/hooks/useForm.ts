import { cleanText, countCharacters } from '@reply-coach/core';
import { useState } from 'react';
import { type AnyObjectSchema, type InferType, string, type StringSchema, ValidationError } from 'yup';
import { t } from '../i18n';
import { useDraft } from './useDraft';

export function optionalTextRule(max: number): StringSchema<string> {
  const fits = (text = ''): boolean => countCharacters(text) <= max;
  return string().transform(cleanText).defined().test('max', t('form.tooLong', { max }), fits);
}

export function requiredTextRule(max: number): StringSchema<string> {
  return optionalTextRule(max).required(t('form.required'));
}

function findErrors(rules: AnyObjectSchema, values: object): Record<string, string> {
  try {
    rules.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return Object.fromEntries(error.inner.map(({ path = '', message }) => [path, message]));
  }
}

export interface Form<Values, Valid> {
  values: Values;
  /** By yup path, and empty until the first try at submitting. */
  errors: Record<string, string | undefined>;
  /** Props for the control that edits one value. */
  field: <Key extends keyof Values & string>(
    key: Key,
  ) => { value: Values[Key]; onChange: (value: Values[Key]) => void; error: string | undefined };
  /** The cleaned values, or null after showing what is wrong. */
  validate: () => Valid | null;
  /** The form opened with changes that were made earlier and never saved. */
  isLeftOver: boolean;
  discard: () => void;
}

/** A form whose values are a draft, so that leaving it or a failed save loses nothing. */
export function useForm<Values extends object, Rules extends AnyObjectSchema>(
  draftKey: string,
  initial: Values,
  rules: Rules,
): Form<Values, InferType<Rules>> {
  const [values, setValues] = useDraft(draftKey, initial);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [isLeftOver, setLeftOver] = useState(() => JSON.stringify(values) !== JSON.stringify(initial));
  const errors = wasSubmitted ? findErrors(rules, values) : {};

  return {
    values,
    errors,
    field: (key) => ({
      value: values[key],
      onChange: (value) => setValues((current) => ({ ...current, [key]: value })),
      error: errors[key],
    }),
    validate() {
      setSubmitted(true);
      return rules.isValidSync(values) ? rules.cast(values) : null;
    },
    isLeftOver,
    discard() {
      setSubmitted(false);
      setLeftOver(false);
      setValues(undefined);
    },
  };
}
