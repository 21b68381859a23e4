import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { StackParamList } from './types';

export function useAppNavigation() {
  return useNavigation<NavigationProp<StackParamList>>();
}
