export interface PickedFile {
  name: string;
  sizeInBytes: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/calendar' | 'text/csv';
  text: string;
}

export interface ImageFile {
  name: string;
  pngBase64: string;
}

export interface FileService {
  /** `asset` is the value of an asset import. */
  readAssetBytes: (asset: number) => Promise<Uint8Array>;
  /** Returns null when the reader cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the system share sheet with a file. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Opens the system share sheet with a picture. */
  shareImage: (image: ImageFile) => Promise<void>;
  /** Opens the system share sheet with plain text. */
  shareText: (text: string) => Promise<void>;
  /** Removes the copies that picking and sharing leave on the device. */
  removeTemporaryFiles: () => void;
}
