import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet } from '@/components/layout/Sheet';
import { LocaleProvider } from '@/lib/i18n/LocaleProvider';

// The library's mock renders a sheet in place, without the portal that these tests depend on.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  // The real one needs a native view handle.
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <LocaleProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </LocaleProvider>
    </GestureHandlerRootView>
  );
}

test('a sheet that unmounts before its first layout leaves the screen', async () => {
  render(<Sheet title="Deposit" onClose={() => {}} />, { wrapper: Providers });
  await screen.findByText('Deposit');
  screen.rerender(<></>);
  expect(screen.queryByText('Deposit')).not.toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes the top sheet after the lower one re-renders', async () => {
    const closeTopSheet = jest.fn();
    const renderSheets = () => (
      <>
        <Sheet title="Deposit" onClose={() => {}} />
        <Sheet title="PIN" onClose={closeTopSheet} />
      </>
    );
    render(renderSheets(), { wrapper: Providers });
    await screen.findByText('PIN');
    screen.rerender(renderSheets());
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(closeTopSheet).toHaveBeenCalledTimes(1);
  });
}
