import { type PropsWithChildren, useState } from 'react';

import { SubmitButtons } from '@/components/form/SubmitButtons';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { type DeletionEndpoint, useDeletion } from '../useDeletion';

interface DeletionFrameProps {
  title: string;
  subtitle: string | undefined;
  endpoint: DeletionEndpoint;
}

/** `children` lists the consequences. The delete button stays disabled until the user acknowledges them. */
export function DeletionFrame({
  title,
  subtitle,
  endpoint,
  children,
}: PropsWithChildren<DeletionFrameProps>) {
  const { t } = useLocale();
  const deletion = useDeletion(endpoint);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const footer = (
    <>
      <SwitchRow
        label={t('settings.deletion.acknowledge')}
        value={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <SubmitButtons
        label={t('settings.deletion.submit')}
        variant="danger"
        onPress={deletion.mutate}
        isDisabled={!isAcknowledged}
        mutation={deletion}
      />
    </>
  );
  return (
    <ScreenFrame title={title} subtitle={subtitle} footer={footer}>
      <Card title={t('settings.deletion.consequences')}>{children}</Card>
    </ScreenFrame>
  );
}
