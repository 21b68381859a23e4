import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import { BaseTextInput } from '@/components/form/BaseTextInput';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { UnavailableFrame } from '@/features/members/components/UnavailableFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { TimeZoneRow } from '../components/TimeZoneRow';
import { formatTimeZone, searchTimeZones } from '../searchTimeZones';
import { useFamilyUpdate } from '../useFamilyUpdate';

export function TimeZoneScreen() {
  const { t } = useLocale();
  const { family, viewer } = useOverview();
  const update = useFamilyUpdate();
  const [searchText, setSearchText] = useState('');
  const [timeZone, setTimeZone] = useState(family.timeZone);
  if (!viewer.hasParentRights) return <UnavailableFrame title={t('settings.timeZone.title')} />;

  const isDirty = timeZone !== family.timeZone;
  const deviceTimeZone = getCalendars()[0]?.timeZone ?? family.timeZone;
  const footer = (
    <ActionButtons
      primary={{
        label: t('common.save'),
        onPress: () => update.mutate({ timeZone }),
        isLoading: update.isPending,
        isDisabled: !isDirty,
      }}
      error={update.error}
    />
  );
  return (
    <ListFrame
      title={t('settings.timeZone.title')}
      subtitle={formatTimeZone(timeZone)}
      footer={footer}
      items={searchTimeZones(searchText, [family.timeZone, deviceTimeZone])}
      getItemKey={(item) => item}
      renderItem={({ item }) => (
        <TimeZoneRow timeZone={item} isSelected={item === timeZone} onSelect={setTimeZone} />
      )}
      emptyState={
        <EmptyState
          icon="search"
          title={t('settings.timeZone.emptyTitle')}
          message={t('settings.timeZone.emptyMessage')}
        />
      }
    >
      <Card>
        <BaseTextInput
          label={t('settings.timeZone.search')}
          hint={t('settings.timeZone.hint')}
          value={searchText}
          onChangeText={setSearchText}
          inputMode="search"
          autoCorrect={false}
        />
      </Card>
      <DiscardGuard isDirty={isDirty} mutation={update} />
    </ListFrame>
  );
}
