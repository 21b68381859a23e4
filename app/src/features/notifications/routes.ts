import type { ScreenMap } from '@/navigation/types';

import { InboxScreen } from './screens/InboxScreen';

export const notificationsScreens: ScreenMap = { Inbox: InboxScreen };
