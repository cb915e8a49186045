// The sheet library's input throws on blur in a browser, which moves the keyboard aside itself.
export { TextInput as SheetInput } from 'react-native';
