import { useState } from 'react';
import { getErrorMessage } from '../utils/errorMessages';
import useAsyncAction from './useAsyncAction';

/**
 * Validates a react-hook-form form and calls submitValues with the parsed values. The API's field
 * errors appear under their fields, and any other error becomes errorMessage.
 * messagesByCode overrides the wording of single error codes.
 */
export default function useFormSubmission(form, submitValues, messagesByCode) {
  const [errorMessage, setErrorMessage] = useState(null);

  function showError(error) {
    const fieldErrors = (error.fieldErrors ?? []).filter(
      ({ path }) => form.getValues(path) !== undefined,
    );
    fieldErrors.forEach(({ path, message }, index) =>
      form.setError(path, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) {
      setErrorMessage(getErrorMessage(error, messagesByCode));
    }
  }

  const [submitForm, isSubmitting] = useAsyncAction(() => {
    setErrorMessage(null);
    return form.handleSubmit((values) => submitValues(values))();
  }, showError);

  return { submitForm, isSubmitting, errorMessage };
}
