import { marketEndpoints } from '@kaurimi/core/api/market';

import { QueryFallbackFrame } from '@/components/layout/QueryFallbackFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { MarketItemForm } from '../components/MarketItemForm';

export function MarketItemFormScreen({ route }: ScreenProps<'MarketItemForm'>) {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const itemId = route.params?.itemId;
  const itemsQuery = useApiQuery(marketEndpoints.list, {}, { enabled: itemId !== undefined });
  const title = t('navigation.links.Market');

  if (!hasParentRights) return <UnavailableFrame title={title} />;
  if (itemId === undefined) return <MarketItemForm />;
  if (!itemsQuery.data) return <QueryFallbackFrame title={title} query={itemsQuery} />;
  const item = itemsQuery.data.items.find(({ id }) => id === itemId);
  return item ? <MarketItemForm key={item.id} item={item} /> : <UnavailableFrame title={title} />;
}
