import type { LeaderboardView } from '@kaurimi/core/rules/leaderboardViews';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

const VIEW_ICONS: Record<LeaderboardView, IconName> = {
  coins: 'trophy',
  personalBest: 'trending-up',
  followThrough: 'checkmark-done',
  share: 'pie-chart',
};

interface ViewSwitcherProps {
  views: readonly LeaderboardView[];
  value: LeaderboardView;
  onChange(view: LeaderboardView): void;
}

/** Each view has a picture, for children who do not read yet. */
export function ViewSwitcher({ views, value, onChange }: ViewSwitcherProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Row role="radiogroup" aria-label={t('leaderboard.views.label')} gap="xs" align="stretch" wrap>
      {views.map((view) => {
        const label = t(`leaderboard.views.${view}.name`);
        const color = view === value ? 'onSolid' : 'secondary';
        return (
          <Touchable
            key={view}
            role="radio"
            label={label}
            aria-checked={view === value}
            onPress={() => onChange(view)}
            style={[styles.option, view === value && styles.selected]}
          >
            <Icon name={VIEW_ICONS[view]} color={color} size={20} />
            <AppText variant="label" color={color} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: corner.lg,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
