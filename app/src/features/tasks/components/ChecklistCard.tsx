import type { Task } from '@kaurimi/core/api/tasks';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';

import { useChecklist } from '../useChecklist';

export function ChecklistCard({ task }: { task: Task }) {
  const { t } = useLocale();
  const { checkedIndexes, toggleStep } = useChecklist(task);
  return (
    <Card title={t('tasks.detail.checklist')}>
      <View>
        {task.checklist.map((item, index) => {
          const isChecked = checkedIndexes.includes(index);
          return (
            <Touchable
              key={index}
              role="checkbox"
              label={item}
              aria-checked={isChecked}
              onPress={() => toggleStep(index)}
              style={styles.item}
            >
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                color={isChecked ? 'good' : 'muted'}
                size={32}
              />
              <AppText color={isChecked ? 'secondary' : 'text'}>{item}</AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
