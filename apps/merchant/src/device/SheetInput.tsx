import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentProps, type ReactElement, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/**
 * An input that lifts its sheet above the keyboard. A sheet's props arrive a render late, which
 * would throw the caret about, so the text is echoed from here until they do.
 */
export function SheetInput({
  value,
  onChangeText,
  ref,
  ...rest
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const [echo, setEcho] = useState({ over: value, text: value });
  if (echo.over !== value) setEcho({ over: value, text: value });
  return (
    <BottomSheetTextInput
      {...rest}
      ref={ref as ComponentProps<typeof BottomSheetTextInput>['ref']}
      value={echo.text}
      onChangeText={(text) => {
        setEcho({ over: value, text });
        onChangeText?.(text);
      }}
    />
  );
}
