import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { DEV_API_URL } from './app/devApi';
import { createPushStandIn } from './app/pushStandIn';
import { TestLogins } from './app/TestLogins';

registerRootComponent(
  createApp({
    apiUrl: DEV_API_URL,
    allowPlainHttp: true,
    push: createPushStandIn(),
    WelcomeFooter: TestLogins,
  }),
);
