import { Card } from '@/components/ui/Card';
import { RemotePhoto } from '@/components/ui/RemotePhoto';
import { useLocale } from '@/lib/i18n/useLocale';

import { usePhotoStyles } from './photoStyles';

export function SubmittedPhotoCard({ url }: { url: string }) {
  const styles = usePhotoStyles();
  const { t } = useLocale();
  return (
    <Card title={t('tasks.photo.title')} description={t('tasks.photo.retention')}>
      <RemotePhoto
        url={url}
        label={t('tasks.photo.submittedLabel')}
        contentFit="contain"
        style={styles.photo}
      />
    </Card>
  );
}
