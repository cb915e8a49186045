import { createContext, use, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SheetInput } from '@/device/SheetInput';

/** Apart from the sheet, so that a field elsewhere does not load the sheet's libraries. */
export const InBottomSheet = createContext(false);

/** A bare text input. In a bottom sheet, it lifts the sheet above the keyboard. */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  return use(InBottomSheet) ? <SheetInput {...props} /> : <TextInput {...props} />;
}
