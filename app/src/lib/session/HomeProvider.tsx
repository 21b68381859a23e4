import { authEndpoints } from '@kaurimi/core/api/auth';
import { type Home, homeEndpoints } from '@kaurimi/core/api/home';
import { MINUTE_MS } from '@kaurimi/core/rules/duration';
import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';

import { CenteredPage } from '@/components/layout/CenteredPage';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { useLocale } from '@/lib/i18n/useLocale';
import { logError } from '@/lib/log';
import { useUnsyncedInputs } from '@/lib/queue/useActionQueue';

import { useAccountScope } from './accountScope';
import { HOME_QUERY_KEY } from './queryCache';
import { useSession } from './sessionStore';
import { useLiveUpdates } from './useLiveUpdates';
import { FamilyContext, HomeContext, OverviewContext, ProfilesContext, ViewerContext } from './useOverview';

function LoadedHomeProvider({ home, children }: PropsWithChildren<{ home: Home }>) {
  const { session, cache } = useAccountScope();
  const { startSession } = useSession();
  const { changeLanguage } = useLocale();
  const { overview, user } = home;
  const language = useUnsyncedInputs(authEndpoints.setLanguage).at(-1)?.body.language ?? home.language;
  const ownerId = overview?.viewer.id ?? user?.id ?? session.ownerId;
  useLiveUpdates(overview !== null && ownerId === session.ownerId);

  useEffect(() => {
    changeLanguage(language).catch((error) => logError(`Loading language=${language}`, error));
  }, [changeLanguage, language]);

  // Joining or leaving a family changes the owner, and with it the cache and the queue.
  useEffect(() => {
    if (ownerId === session.ownerId) return;
    void cache.deleteStoredCopy().then(() => startSession({ token: session.token, ownerId }, home));
  }, [cache, home, ownerId, session, startSession]);

  if (ownerId !== session.ownerId) return null;
  return (
    <HomeContext value={home}>
      <OverviewContext value={overview}>
        <FamilyContext value={overview?.family ?? null}>
          <ViewerContext value={overview?.viewer ?? null}>
            <ProfilesContext value={overview?.profiles ?? null}>{children}</ProfilesContext>
          </ViewerContext>
        </FamilyContext>
      </OverviewContext>
    </HomeContext>
  );
}

/** Loads GET /home, from the stored cache first, and provides it to every signed-in screen. */
export function HomeProvider({ children }: PropsWithChildren) {
  const { api } = useAccountScope();
  const homeQuery = useQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: () => api.call(homeEndpoints.get, {}),
    // Tasks re-open and become overdue by the clock, which causes no live update.
    refetchInterval: MINUTE_MS,
  });
  if (homeQuery.data) return <LoadedHomeProvider home={homeQuery.data}>{children}</LoadedHomeProvider>;
  return (
    <CenteredPage>
      <QueryFallback query={homeQuery} />
    </CenteredPage>
  );
}
