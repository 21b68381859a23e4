import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, space } from '@/design/metrics';

const centeredColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

export const contentStyles = StyleSheet.create({
  centeredColumn,
  scrollContent: { ...centeredColumn, gap: space.md, padding: space.lg },
});
