import { useFamily } from '@/lib/session/useOverview';

/** False for a lapsed family, whose Premium screens are read-only. */
export function useIsPremium(): boolean {
  return useFamily().plan === 'premium';
}
