import { memo, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ScrollToViewContext } from './ScrollBody';

/**
 * Binds a field to react-hook-form. `component` gets `value`, `onChange`, `error` and the other
 * props, and scrolls into view when it is the form's first invalid field.
 */
export function ControlledField({ control, name, rules, ...fieldProps }) {
  const {
    field: { ref: registerField, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef(null);

  useImperativeHandle(registerField, () => ({ focus: () => scrollToView?.(viewRef.current) }));

  return (
    <View ref={viewRef} collapsable={false}>
      <MemoizedField
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
        {...fieldProps}
      />
    </View>
  );
}

// react-hook-form renders a form again when it has mounted, and at each step of a submission.
const MemoizedField = memo(function MemoizedField({ component: Field, ...fieldProps }) {
  return <Field {...fieldProps} />;
});
