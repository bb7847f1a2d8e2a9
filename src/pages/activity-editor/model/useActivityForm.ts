import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findActivityProblem, type Activity, type ActivityProblem } from '@/entities/activity';

import type { FormChanges } from './formChanges';
import { createFormValues, type FormValues } from './formValues';

export interface ActivityForm {
  values: FormValues;
  /** The reason that Save is disabled, or null. */
  problem: ActivityProblem | null;
  isDirty: boolean;
  applyChanges(changes: FormChanges): void;
}

export function useActivityForm(activity: Activity | undefined): ActivityForm {
  const { t } = useTranslation();
  const { watch, setValues, formState } = useForm({ defaultValues: createFormValues(activity, t) });
  const values = watch();

  return {
    values,
    problem: findActivityProblem(values),
    isDirty: formState.isDirty,
    applyChanges: changes => setValues(changes, { shouldDirty: true }),
  };
}
