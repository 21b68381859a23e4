/** A queued create stays listed until the refetch after it ends, so the server's copy can arrive first. */
export function excludeSyncedRecords<Draft extends { id?: string }>(
  drafts: Draft[],
  syncedRecords: { id: string }[] = [],
): Draft[] {
  return drafts.filter((draft) => !syncedRecords.some(({ id }) => id === draft.id));
}
