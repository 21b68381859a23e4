import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { getApiUrl } from '@/lib/api/apiUrl';

registerRootComponent(createApp({ apiUrl: getApiUrl() }));
