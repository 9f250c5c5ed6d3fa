import { useRef } from 'react';

/**
 * Returns `[inputRef, nextKeyProps]`. The keyboard's Next key, in the `TextField` that has
 * `nextKeyProps`, moves the focus to the one that has `inputRef`.
 */
export function useNextField() {
  const inputRef = useRef(null);
  const nextKeyProps = {
    enterKeyHint: 'next',
    // The default closes the keyboard between two fields.
    submitBehavior: 'submit',
    onSubmitEditing: () => inputRef.current.focus(),
  };

  return [inputRef, nextKeyProps];
}
