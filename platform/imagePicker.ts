import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary, type CameraOptions } from 'react-native-image-picker';

export type ImageSource = 'camera' | 'library';

export type PickedImage =
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<PickedImage>;
}

// "compatible" converts HEIC, which the server cannot read, to JPEG.
const pickerOptions: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    // Android refuses `launchCamera` to an app that declares CAMERA and has not been granted it.
    if (source === 'camera' && !(await Camera.requestCameraPermissionsAsync()).granted) {
      return { outcome: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(pickerOptions);
    const uri = assets?.[0]?.uri;
    if (uri) {
      return { outcome: 'picked', uri };
    }
    if (didCancel) {
      return { outcome: 'cancelled' };
    }
    return { outcome: errorCode === 'permission' ? 'denied' : 'unavailable' };
  },
};
