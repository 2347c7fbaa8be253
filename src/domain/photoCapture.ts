import type { DeviceSetting } from './deviceSetting';
import type { PhotoKind } from './photo';

/** The `ownerKey` of the new-order draft. */
export const DRAFT_OWNER_KEY = 'draft';

/** The slot that a photo is taken for. `ownerKey` identifies the order, job or draft. */
export interface PhotoTarget {
  ownerKey: string;
  kind: PhotoKind;
}

/** A photo whose files are stored and that has no record yet. */
export interface CapturedPhoto {
  photoId: string;
  kind: PhotoKind;
}

/** Set while a picker is open, since Android may end the app behind it. */
export const OPEN_PICKER_SETTING: DeviceSetting<PhotoTarget | null> = {
  key: 'openPhotoPicker',
  defaultValue: null,
};

/** A photo that was picked while the app was ended. It waits until its screen opens again. */
export const RECOVERED_PHOTO_SETTING: DeviceSetting<(PhotoTarget & CapturedPhoto) | null> = {
  key: 'recoveredPhoto',
  defaultValue: null,
};

/** The photos taken for drafts, whose files are deleted unless an order or the draft uses them. */
export const DRAFT_PHOTO_IDS_SETTING: DeviceSetting<string[]> = {
  key: 'draftPhotoIds',
  defaultValue: [],
};
