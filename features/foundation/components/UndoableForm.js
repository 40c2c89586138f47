import { FormikProvider, useFormikContext } from 'formik';
import { useCallback } from 'react';
import { useEditPlan } from '../hooks/usePlanEditor';

/** Puts the edits of the fields in `children` in the plan's history, as one step for each `editKey`. */
export function UndoableForm({ editKey, children }) {
  const form = useFormikContext();
  const editPlan = useEditPlan();
  const setValues = useCallback((getValues) => editPlan(getValues, editKey), [editPlan, editKey]);
  return <FormikProvider value={{ ...form, setValues }}>{children}</FormikProvider>;
}
