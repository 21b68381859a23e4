import { isValidTimeZone } from '@kaurimi/core/rules/timeZone';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAccountScope } from '@/lib/session/accountScope';

import { formatTimeZone } from '../searchTimeZones';

interface TimeZoneRowProps {
  timeZone: string;
  isSelected: boolean;
  onSelect(timeZone: string): void;
}

export const TimeZoneRow = memo(function TimeZoneRow({ timeZone, isSelected, onSelect }: TimeZoneRowProps) {
  const styles = useStyles();
  const { formatInstant } = useLocale();
  const { api } = useAccountScope();
  // An older device's time zone database lacks the newest names, and could format no date in them.
  if (!isValidTimeZone(timeZone)) return null;

  const label = formatTimeZone(timeZone);
  const localTime = formatInstant(api.getServerTime().toISOString(), timeZone, 'time');
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={localTime}
      aria-checked={isSelected}
      onPress={() => onSelect(timeZone)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <ListRow
        leading={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            color={isSelected ? 'accent' : 'muted'}
          />
        }
        title={label}
        trailing={
          <AppText variant="caption" color="secondary">
            {localTime}
          </AppText>
        }
      />
    </Touchable>
  );
});

const useStyles = createStyleHook((palette) => ({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: corner.lg,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tones.accent.background },
}));
