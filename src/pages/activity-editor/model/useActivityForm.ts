import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findActivityProblem, type Activity, type ActivityProblem } from '@/entities/activity';

import type { FormChanges } from './formChanges';
import { createFormValues, type FormValues } from './formValues';

export interface ActivityForm {
  control: Control<FormValues>;
  /** The reason that Save is disabled, or null. */
  problem: ActivityProblem | null;
  isDirty: boolean;
  getValues(): FormValues;
  applyChanges(changes: FormChanges): void;
}

export function useActivityForm(activity: Activity | undefined): ActivityForm {
  const { t } = useTranslation();
  const { control, getValues, setValues, formState } = useForm({
    defaultValues: createFormValues(activity, t),
  });

  return {
    control,
    problem: useWatch({ control, compute: findActivityProblem }),
    isDirty: formState.isDirty,
    getValues,
    applyChanges: changes => setValues(changes, { shouldDirty: true }),
  };
}

/** Returns all values, but re-renders only when one of `fieldNames` changes, to keep typing fast. */
export function useFormValues(
  { control, getValues }: ActivityForm,
  fieldNames: (keyof FormValues)[],
): FormValues {
  useWatch({ control, compute: values => fieldNames.map(name => values[name]) });
  return getValues();
}
