import { useRef } from 'react';
import { shallow } from 'zustand/shallow';

/**
 * Returns a function that picks the fields to save, so that the others keep any change made on
 * another phone. A field stays changed once submitted: a request that failed may have been applied.
 */
export function useChangedFields<Values extends object>(defaultValues: Values) {
  const initialValues = useRef(defaultValues);
  const changes = useRef<Partial<Values>>({});

  return function getChangedFields(values: Values): Partial<Values> {
    for (const field in values) {
      if (field in changes.current || !shallow(values[field], initialValues.current[field]))
        changes.current[field] = values[field];
    }
    return { ...changes.current };
  };
}
