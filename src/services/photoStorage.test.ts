import { createFakePhotoStorage, createJpegBytes } from '../../test/fakes/photos';
import { fitDimensions } from './photoStorage';

test('a large image scales to 1,600 px on its longer side', () => {
  expect(fitDimensions({ width: 3024, height: 4032 }, 'full')).toEqual({
    width: 1200,
    height: 1600,
  });
});

test('a small image is not enlarged', () => {
  expect(fitDimensions({ width: 800, height: 600 }, 'full')).toEqual({ width: 800, height: 600 });
});

test('an id that is not a plain file name is refused', async () => {
  const write = createFakePhotoStorage().writeBytes('../photo', createJpegBytes('a'));
  await expect(write).rejects.toThrow('photoId must match');
});
