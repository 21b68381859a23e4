import { canDecideRequest } from '@kaurimi/core/rules/approvers';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { contentStyles } from '@/components/layout/contentStyles';
import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import type { TabParams } from './types';

const TAB_ICONS = {
  Home: 'home',
  Tasks: 'checkbox',
  Goals: 'flag',
  Leaderboard: 'trophy',
  More: 'grid',
} as const;

function useBadgeCounts(): Partial<Record<keyof TabParams, number>> {
  const { viewer, profiles, pendingRequests, tasks, unreadNotificationCount } = useOverview();
  if (viewer.hasParentRights) {
    const decidableRequests = pendingRequests.filter(({ memberId }) =>
      canDecideRequest(profiles, viewer.id, memberId),
    );
    return { Home: decidableRequests.length, More: unreadNotificationCount };
  }
  const urgentTasks = tasks.filter((task) => task.isOverdue || task.status === 'rejected');
  return { Tasks: urgentTasks.length, More: unreadNotificationCount };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const badgeCounts = useBadgeCounts();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[contentStyles.centeredColumn, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const label = t(`navigation.tabs.${name}`);
          const count = badgeCounts[name] ?? 0;
          const color = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={count > 0 ? t('navigation.tabWithBadge', { label, count }) : label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
                <CountBadge count={count} />
              </View>
              <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingTop: space.sm, paddingBottom: space.xs },
  iconPill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: palette.transparent,
  },
  selectedIconPill: {
    backgroundColor: palette.tones.accent.background,
    borderColor: palette.tones.accent.border,
  },
}));
