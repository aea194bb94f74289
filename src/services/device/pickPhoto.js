import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { ServiceError } from "@/features/errors/ServiceError";

const PICKER_OPTIONS = { mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] };
// The rules allow 200,000 base64 characters. At this size and quality, libjpeg encodes random noise in about
// 83,000, or 171,000 without chroma subsampling.
const PHOTO_SIZE = 360;
const JPEG_QUALITY = 0.6;

async function launchPicker(source) {
  // The system's library picker needs no permission.
  if (source === "library") return launchImageLibraryAsync(PICKER_OPTIONS);
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new ServiceError("camera-denied", "The camera permission is denied");
  return launchCameraAsync(PICKER_OPTIONS);
}

/** source is "camera" or "library". Returns a downsized JPEG as base64, or null when the user cancels. */
export async function pickPhoto(source) {
  const { canceled, assets } = await launchPicker(source);
  if (canceled) return null;
  const [{ uri, width, height }] = assets;
  const image = await ImageManipulator.manipulate(uri)
    .resize(width > height ? { width: PHOTO_SIZE } : { height: PHOTO_SIZE })
    .renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return base64;
}
