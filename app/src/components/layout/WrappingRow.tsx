import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

const MIN_CONTENT_WIDTH = 160;

/** Puts `trailing` beside the content, or below it when long labels or large text leave too little width. */
export function WrappingRow({ trailing, children }: PropsWithChildren<{ trailing: ReactNode }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" justify="flex-end" wrap>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>{children}</View>
      <Row gap="sm">{trailing}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, flexShrink: 1 } });
