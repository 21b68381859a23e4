import type { SessionContext } from '../../context/types';

export async function hasActiveLinks(_context: SessionContext): Promise<boolean> {
  return false;
}
