import type { Credentials } from '@kaurimi/core/api/auth';
import { useMutation, useQuery } from '@tanstack/react-query';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useSession } from '@/lib/session/sessionStore';

import type { TestLoginGroup } from '../testLogin';
import { devHttp } from './devApi';

export function TestLogins() {
  const { startSession } = useSession();
  const groupsQuery = useQuery({
    queryKey: ['testLogins'],
    queryFn: async () => (await devHttp.get<TestLoginGroup[]>('/test-logins')).data,
  });
  const signIn = useMutation({
    mutationFn: async (ownerId: string) =>
      startSession((await devHttp.post<Credentials>(`/test-logins/${ownerId}`, {})).data),
  });
  return (
    <QueryBoundary query={groupsQuery}>
      {(groups) =>
        groups.map(({ title, logins }) => (
          <Card key={logins[0]?.ownerId} overline="Test logins" title={title}>
            <ErrorNotice error={signIn.error} />
            {logins.map((login) => (
              <ListRow
                key={login.ownerId}
                leading={<Avatar member={{ ...login, avatarUrl: null }} />}
                title={login.name}
                subtitle={login.description}
                onPress={() => signIn.mutate(login.ownerId)}
              />
            ))}
          </Card>
        ))
      }
    </QueryBoundary>
  );
}
