import { AppText } from '@/components/ui/AppText';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space, touchTarget } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { formatPlace } from '../periodText';
import type { NextStep } from '../useNextStep';

// The bar does not scroll, so at larger text sizes it would leave no room for the board.
const MAX_FONT_SCALE = 1.4;

export function NextStepBar({ target, task }: NextStep) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const message = t(`leaderboard.nextStep.${target.type}`, {
    count: target.gap,
    place: 'place' in target ? formatPlace(target.place, t) : '',
    title: task.title,
    reward: task.reward,
  });
  return (
    <Touchable
      label={message}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
      style={styles.bar}
    >
      <EmojiTile icon={task.icon} size={40} />
      <AppText
        variant="captionStrong"
        color="onSolid"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      <Icon name="arrow-forward" color="onSolid" />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget.large,
    padding: space.sm,
    borderRadius: corner.lg,
    backgroundColor: palette.accent,
  },
  message: { flex: 1 },
}));
