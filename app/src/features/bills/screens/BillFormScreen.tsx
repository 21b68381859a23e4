import { billEndpoints } from '@kaurimi/core/api/bills';

import { QueryFallbackFrame } from '@/components/layout/QueryFallbackFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { BillForm } from '../components/BillForm';

export function BillFormScreen({ route }: ScreenProps<'BillForm'>) {
  const { t, language } = useLocale();
  const { hasParentRights } = useViewer();
  const billId = route.params?.billId;
  const billsQuery = useApiQuery(billEndpoints.list, {}, { enabled: billId !== undefined });
  const title = t('navigation.links.Bills');

  if (!hasParentRights) return <UnavailableFrame title={title} />;
  // The default title is translated, and on a cold start the member's language can load after this screen.
  if (billId === undefined) return <BillForm key={language} />;
  if (!billsQuery.data) return <QueryFallbackFrame title={title} query={billsQuery} />;
  const bill = billsQuery.data.items.find(({ id }) => id === billId);
  return bill ? <BillForm key={bill.id} bill={bill} /> : <UnavailableFrame title={title} />;
}
