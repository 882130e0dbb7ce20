import {useFormikContext} from 'formik';
import {createContext, useContext, useEffect, useRef} from 'react';

/** Gives fields a way to have their frame scrolled into view. */
export const RevealContext = createContext(() => {});

/** A field's value and setter, and the props for its FieldFrame. */
export function useFormField(name) {
  const {values, errors, submitCount, isSubmitting, setFieldValue} =
    useFormikContext();
  const reveal = useContext(RevealContext);
  const ref = useRef(null);
  const problem = submitCount > 0 ? errors[name] : undefined;

  // A refused save brings its first problem into view.
  const isFirstProblem = useRef(false);
  isFirstProblem.current =
    Object.keys(values).find(key => errors[key]) === name;
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting && isFirstProblem.current)
      reveal(ref.current);
  }, [submitCount, isSubmitting, reveal]);

  return {
    value: values[name],
    setValue: value => setFieldValue(name, value),
    reveal: () => reveal(ref.current),
    frame: {ref, problem},
  };
}
