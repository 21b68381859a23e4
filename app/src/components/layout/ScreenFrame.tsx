import { ScrollView } from 'react-native';

import { contentStyles } from './contentStyles';
import { FixedFrame, type FrameProps } from './FixedFrame';

/** A screen whose content is one scrolling column of cards. */
export function ScreenFrame({ children, ...frameProps }: FrameProps) {
  return (
    <FixedFrame {...frameProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles.scrollContent}
      >
        {children}
      </ScrollView>
    </FixedFrame>
  );
}
