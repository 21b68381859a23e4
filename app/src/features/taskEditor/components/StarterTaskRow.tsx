import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/i18n/useLocale';

import type { StarterOption } from '../useStarterTasks';

export function StarterTaskRow({ option, onPress }: { option: StarterOption; onPress(): void }) {
  const { t } = useLocale();
  const { title, icon, reward, recurrence, weekdays, isAdded, isSelected } = option;
  const schedule = t(
    weekdays.length > 0 ? 'taskEditor.starter.schoolDays' : `tasks.recurrence.${recurrence}`,
  );
  const detail = isAdded ? t('taskEditor.starter.alreadyAdded') : schedule;
  const isChecked = isSelected || isAdded;
  return (
    <Touchable
      role="checkbox"
      label={[title, t('common.coins', { count: reward }), detail].join(', ')}
      aria-checked={isChecked}
      disabled={isAdded}
      onPress={onPress}
    >
      <ListRow
        leading={<EmojiTile icon={icon} />}
        title={title}
        trailing={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            color={isChecked ? 'accent' : 'muted'}
            size={28}
          />
        }
      >
        <Row gap="sm" wrap>
          <CoinAmount coins={reward} variant="captionStrong" />
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        </Row>
      </ListRow>
    </Touchable>
  );
}
