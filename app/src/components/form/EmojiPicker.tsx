import { ICON_KEYS, type IconKey } from '@kaurimi/core/rules/icons';
import { useState } from 'react';

import { Row } from '@/components/layout/Row';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { corner } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { FieldFrame } from './FieldFrame';

const COLLAPSED_ICON_COUNT = 9;

interface EmojiPickerProps {
  value: IconKey;
  onChange(icon: IconKey): void;
  /** Listed first. */
  suggestions?: readonly IconKey[];
}

export function EmojiPicker({ value, onChange, suggestions = [] }: EmojiPickerProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  // Fixed at mount, so that pictures do not move while the user chooses.
  const [orderedIcons] = useState(() => [...new Set([value, ...suggestions, ...ICON_KEYS])]);
  const visibleIcons = isExpanded ? orderedIcons : orderedIcons.slice(0, COLLAPSED_ICON_COUNT);
  return (
    <FieldFrame label={t('common.picture')}>
      <Row role="radiogroup" aria-label={t('common.picture')} gap="xs" wrap>
        {visibleIcons.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            label={t(`icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value && styles.selected]}
          >
            <EmojiTile icon={icon} tone={icon === value ? 'accent' : 'neutral'} />
          </Touchable>
        ))}
        {!isExpanded && (
          <IconButton
            icon="ellipsis-horizontal"
            color="accent"
            label={t('common.morePictures')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  option: { borderWidth: 3, borderRadius: corner.xl, borderColor: palette.transparent },
  selected: { borderColor: palette.accent },
}));
