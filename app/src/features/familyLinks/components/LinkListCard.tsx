import { familyLinkEndpoints } from '@kaurimi/core/api/familyLinks';
import { Fragment } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { Separator } from '@/components/ui/Separator';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import { LinkRow } from './LinkRow';

export function LinkListCard() {
  const { t } = useLocale();
  const query = useApiQuery(familyLinkEndpoints.list, {});
  const links = query.data?.items;
  return (
    <Card overline={t('familyLinks.list.overline')}>
      {!links && <QueryFallback query={query} />}
      {links?.length === 0 && (
        <EmptyState
          icon="link"
          title={t('familyLinks.list.emptyTitle')}
          message={t('familyLinks.list.explanation')}
        />
      )}
      {links?.map((link, index) => (
        <Fragment key={link.id}>
          {index > 0 && <Separator />}
          <LinkRow link={link} />
        </Fragment>
      ))}
    </Card>
  );
}
