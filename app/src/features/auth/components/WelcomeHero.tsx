import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { Tile } from '@/components/ui/Tile';
import { useLocale } from '@/lib/i18n/useLocale';

const STEP_PICTURE_SIZE = 56;

function WelcomeStep({ picture, label }: { picture: ReactNode; label: string }) {
  return (
    <Column gap="xs" align="center" grow>
      {picture}
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
    </Column>
  );
}

export function WelcomeHero() {
  const { t } = useLocale();
  return (
    <>
      <Column gap="xs" align="center">
        <Coin size={88} />
        <AppText variant="hero" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText color="secondary" align="center">
          {t('auth.welcome.tagline')}
        </AppText>
      </Column>
      <Card>
        <Row gap="xs" align="flex-start">
          <WelcomeStep
            picture={<EmojiTile icon="broom" size={STEP_PICTURE_SIZE} />}
            label={t('auth.welcome.stepTask')}
          />
          <WelcomeStep
            picture={
              <Tile size={STEP_PICTURE_SIZE} tone="warning">
                <Coin size={36} />
              </Tile>
            }
            label={t('auth.welcome.stepEarn')}
          />
          <WelcomeStep
            picture={<EmojiTile icon="bike" size={STEP_PICTURE_SIZE} tone="good" />}
            label={t('auth.welcome.stepGoal')}
          />
        </Row>
        <AppText variant="caption" color="secondary" align="center">
          {t('auth.welcome.noBank')}
        </AppText>
      </Card>
    </>
  );
}
