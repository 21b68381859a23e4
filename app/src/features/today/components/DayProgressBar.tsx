import { memo } from 'react';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale } from '@/lib/i18n/useLocale';

interface DayProgressBarProps {
  doneCount: number;
  taskCount: number;
}

export const DayProgressBar = memo(function DayProgressBar({ doneCount, taskCount }: DayProgressBarProps) {
  const { t } = useLocale();
  const progressText = t('today.progress', { doneCount, taskCount });
  return (
    <Column gap="xs">
      {doneCount === taskCount ? (
        <CardHeading title={t('today.allDone')} trailing={<Icon name="sparkles" color="good" size={20} />} />
      ) : (
        <CardHeading
          title={t('today.title')}
          trailing={
            <AppText variant="captionStrong" color="secondary">
              {progressText}
            </AppText>
          }
        />
      )}
      <ProgressBar
        label={t('today.title')}
        value={doneCount}
        target={taskCount}
        valueText={progressText}
        height={10}
      />
    </Column>
  );
});
