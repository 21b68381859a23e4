// Tells the enclosing sheet about focus, so that it moves above the keyboard.
export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';
