import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { useLocale } from '@/lib/i18n/useLocale';

import { AppText } from './AppText';

export interface CardHeadingProps {
  /** The small blue label above the title. */
  overline?: string;
  title?: string;
  description?: string;
  trailing?: ReactNode;
}

export function CardHeading({ overline, title, description, trailing }: CardHeadingProps) {
  const { language } = useLocale();
  // Letter-spacing breaks the joined headline stroke of Devanagari and Bengali.
  const isLatinScript = language === 'en' || language === 'fr';
  return (
    <Row>
      <Column gap="xxs" grow>
        {overline ? (
          <AppText variant="label" color="accent" style={isLatinScript && styles.spacedCapitals}>
            {overline}
          </AppText>
        ) : null}
        {title ? (
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
        ) : null}
        {description ? (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ spacedCapitals: { textTransform: 'uppercase', letterSpacing: 0.7 } });
