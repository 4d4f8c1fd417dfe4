import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource, PickedPhoto } from './types';

function toPicked({ uri, fileName, width, height }: ImagePicker.ImagePickerAsset): PickedPhoto {
  const file = new File(uri);
  return {
    name: fileName ?? file.name,
    uri,
    byteSize: file.size,
    width,
    height,
    readBytes: () => file.bytes(),
    release: () => {
      if (file.exists) file.delete();
    },
  };
}

/** Photos in the order picked; none if the user backs out. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<PickedPhoto[] | 'denied'> {
  // The system's picker runs outside the app, so the library needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return 'denied';

  // Full quality hands over the file as it is, so that it is compressed only once.
  const options: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(options)
    : ImagePicker.launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }));
  return (assets ?? []).map(toPicked);
}

/** What was picked after Android had closed the app behind the camera. It is handed over once. */
export async function takeInterruptedPick(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(toPicked) : [];
}
