export interface PhotoTable {
  id: string;
  familyId: string;
  uploadedBy: string;
  createdAt: string;
  /** null while a record uses the photo. */
  expiresAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    photos: PhotoTable;
  }
}
