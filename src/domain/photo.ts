export const PHOTO_KINDS = ['sample', 'finished', 'delivery'] as const;

export type PhotoKind = (typeof PHOTO_KINDS)[number];

/** Ids become file names and also arrive from backups and other devices. */
export const PHOTO_ID_PATTERN = /^[\w-]{1,64}$/;

/** The image files are named after `id`, so no path is stored or synced. */
export interface Photo {
  id: string;
  orderId: string;
  kind: PhotoKind;
  /** The key on the staff server, once the photo has been there. */
  remoteKey: string | null;
  /** The staff member's id, or null for the owner. */
  takenBy: string | null;
  createdAt: number;
  deletedAt: number | null;
}
