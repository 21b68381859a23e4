import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import { BaseTextInput } from '@/components/form/BaseTextInput';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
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
    <SubmitButtons
      label={t('common.save')}
      onPress={() => update.mutate({ timeZone })}
      isDisabled={!isDirty}
      mutation={update}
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
