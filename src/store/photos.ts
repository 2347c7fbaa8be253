import { addPhoto, claimRecoveredPhoto } from '../db/photos';
import { databaseApi, defineMutation, defineServiceMutation, serviceApi } from './api';
import { capturePhoto, removePhoto } from './photoFiles';

export const { useAddPhotoMutation, useClaimRecoveredPhotoMutation } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    addPhoto: defineMutation(build, addPhoto),
    claimRecoveredPhoto: defineMutation(build, claimRecoveredPhoto),
  }),
});

export const { useCapturePhotoMutation, useRemovePhotoMutation } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    capturePhoto: defineServiceMutation(build, capturePhoto),
    removePhoto: defineServiceMutation(build, removePhoto),
  }),
});
