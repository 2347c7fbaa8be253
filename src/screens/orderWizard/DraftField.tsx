import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '../../components/TextField';
import { useDraftForm } from './DraftFormContext';

interface DraftFieldProps extends Omit<TextFieldProps, 'error'> {
  /** The `DraftError.path` of this field. */
  path: string;
  /** `TextField` by default, or `PhoneField` or `MoneyField`. */
  component?: ComponentType<TextFieldProps>;
}

/** A text field that shows its validation error, and takes the focus when it blocks a submission. */
export function DraftField({
  path,
  component: Input = TextField,
  ref,
  ...fieldProps
}: DraftFieldProps): ReactNode {
  const { getError } = useDraftForm();
  const inputRef = useErrorFocus(path);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  return <Input {...fieldProps} ref={inputRef} error={getError(path)} />;
}

/** Returns the ref of an input that is focused, and so scrolled into view, when `path` is refused. */
export function useErrorFocus(path: string): RefObject<TextInput | null> {
  const { focusRequest } = useDraftForm();
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (focusRequest?.path === path) inputRef.current?.focus();
  }, [focusRequest, path]);
  return inputRef;
}
