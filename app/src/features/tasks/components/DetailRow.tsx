import type { ReactNode } from 'react';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';

/** A label with its value at the other end of the row. A string value is shown in bold. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <Row role="group" aria-label={label} gap="xs" justify="space-between" wrap>
      <AppText color="secondary">{label}</AppText>
      {typeof value === 'string' ? <AppText variant="bodyStrong">{value}</AppText> : value}
    </Row>
  );
}
