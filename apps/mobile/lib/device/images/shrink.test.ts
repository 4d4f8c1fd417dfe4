/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { device, willPick } from '@/test/fake-photos';
import { shrinkPhoto } from './shrink';

jest.mock('expo-image-manipulator', () => require('@/test/fake-photos').imageManipulator);

it.each([
  ['jpeg', 8160, 6144, 1205],
  ['jpeg', 16_320, 12_240, 1200],
  ['heic', 8064, 6048, 1200],
])(
  'resizes a %s of %i × %i without running out of memory',
  async (format, width, height, resized) => {
    willPick({ shows: 'dog', width, height });
    const uri = await shrinkPhoto(device.picked[0].uri, format);
    expect(device.disk.get(uri)).toEqual({
      shows: 'dog',
      format: 'jpeg',
      width: 1600,
      height: resized,
    });
  },
);
