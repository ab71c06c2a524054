import type { ControllerFieldState, RefCallBack } from 'react-hook-form';

interface TextController {
  field: { value: string; onChange: (text: string) => void; ref: RefCallBack };
  fieldState: ControllerFieldState;
}

interface ControlledTextProps {
  value: string;
  onChangeText: (text: string) => void;
  ref: RefCallBack;
  error: string | undefined;
}

/** Connects a text field to react-hook-form, which focuses the first invalid field through `ref`. */
export function getTextFieldProps({ field, fieldState }: TextController): ControlledTextProps {
  return {
    value: field.value,
    onChangeText: field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}
