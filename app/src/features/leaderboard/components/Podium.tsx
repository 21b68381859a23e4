import type { LeaderboardRow } from '@kaurimi/core/api/leaderboard';

import { Row } from '@/components/layout/Row';
import { createStyleHook } from '@/design/theme';
import { useProfiles } from '@/lib/session/useOverview';

import { PodiumStep } from './PodiumStep';

const PLACES_LEFT_TO_RIGHT = [2, 1, 3] as const;

/** Tied members share a step, and a place that nobody holds has none. */
export function Podium({ rows }: { rows: LeaderboardRow[] }) {
  const styles = useStyles();
  const profiles = useProfiles();
  return (
    <Row gap="sm" align="flex-end" justify="center" style={styles.podium}>
      {PLACES_LEFT_TO_RIGHT.map((place) => {
        const placeRows = rows.filter((row) => row.place === place);
        const members = profiles.filter(({ id }) => placeRows.some(({ memberId }) => memberId === id));
        return (
          placeRows[0] && (
            <PodiumStep key={place} place={place} members={members} coins={placeRows[0].coins} />
          )
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  podium: { borderBottomWidth: 2, borderBottomColor: palette.border },
}));
