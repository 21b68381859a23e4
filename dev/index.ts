import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { billingStandIn } from './app/billingStandIn';
import { DEV_API_URL } from './app/devApi';
import { createPushStandIn } from './app/pushStandIn';
import { withStoreDialog } from './app/StoreDialog';
import { TestLogins } from './app/TestLogins';

const App = createApp({
  apiUrl: DEV_API_URL,
  allowPlainHttp: true,
  push: createPushStandIn(),
  billing: billingStandIn,
  WelcomeFooter: TestLogins,
});

registerRootComponent(withStoreDialog(App));
