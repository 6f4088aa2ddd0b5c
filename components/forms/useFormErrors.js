// Shows each error of a form beside its field, or above Save if that field is not on the screen.
import { useCallback, useRef, useState } from 'react';
import { get } from 'react-hook-form';
import { SPACING } from '../../constants/theme';
import { AppError, getUserMessage } from '../../utils/errors';

function findFirstMessage(errors) {
  if (typeof errors?.message === 'string') return errors.message;
  return Object.values(errors ?? {})
    .map(findFirstMessage)
    .find(Boolean);
}

export default function useFormErrors(form) {
  const [formMessage, setFormMessage] = useState(null);
  const [fieldViews] = useState(() => new Map());
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToFirst = useCallback(async (views) => {
    const offsets = await Promise.all(
      views.map((view) => new Promise((resolve) => view.measureLayout(contentRef.current, (x, y) => resolve(y)))),
    );
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - SPACING.lg) });
  }, []);

  function showFieldErrors(errors) {
    const invalidViews = [...fieldViews]
      .filter(([fieldName]) => get(errors, fieldName)?.message)
      .map(([, view]) => view);
    if (invalidViews.length > 0) scrollToFirst(invalidViews);
    else setFormMessage(findFirstMessage(errors));
  }

  const showError = useCallback(
    (error) => {
      if (!(error instanceof AppError)) console.warn(error);
      if (fieldViews.has(error.field)) {
        form.setError(error.field, { message: getUserMessage(error) });
        scrollToFirst([fieldViews.get(error.field)]);
      } else {
        setFormMessage(getUserMessage(error));
      }
    },
    [form, fieldViews, scrollToFirst],
  );

  return {
    formMessage,
    fieldViews,
    scrollRef,
    contentRef,
    showFieldErrors,
    showError,
    clearMessage: () => setFormMessage(null),
  };
}
