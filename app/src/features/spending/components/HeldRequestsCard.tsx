import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import type { HeldRequest } from '../types';
import { HeldRequestRow } from './HeldRequestRow';

export function HeldRequestsCard({ requests }: { requests: HeldRequest[] }) {
  const { t } = useLocale();
  if (requests.length === 0) return null;
  return (
    <Card overline={t('cashouts.held.heading')}>
      {requests.map((request) => (
        <HeldRequestRow key={request.id} request={request} />
      ))}
    </Card>
  );
}
