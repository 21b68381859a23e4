// BottomSheetTextInput throws on the web, where the browser scrolls a focused input into view anyway.
export { TextInput as SheetTextInput } from 'react-native';
