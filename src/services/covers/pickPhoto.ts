import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoPickResult } from './CoverService';

export async function pickPhoto(): Promise<PhotoPickResult> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // The size limit applies to the reader's own file; a HEIC converted to JPEG is much larger.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    const asset = assets?.[0];
    if (asset === undefined) {
      return 'cancelled';
    }
    // Some providers report no type or size. Encoding still bounds and validates such a photo.
    return {
      uri: asset.uri,
      mimeType: asset.mimeType ?? 'image/jpeg',
      byteCount: asset.fileSize ?? 0,
    };
  } catch (error) {
    // The system picker normally needs no permission, so none is requested beforehand.
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) {
      return 'permission_denied';
    }
    throw error;
  }
}
