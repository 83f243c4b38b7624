import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type PixelSize = { width: number; height: number };
type CopyProgress = { copyId: string; copiedBytes: number };

/**
 * File and decoding operations that no library provides. The contracts are those of
 * `FileSystem` and `MediaDecoder`. A `location` is an absolute path or an Android content URI.
 */
export interface Spec extends TurboModule {
  getSizeBytes(location: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Resolves with base64, without line breaks. */
  readBytes(location: string, offset: number, length: number): Promise<string>;
  /** On failure or cancellation it removes the partial destination and rejects. */
  copyFile(copyId: string, sourceLocation: string, destinationPath: string): Promise<void>;
  cancelCopy(copyId: string): void;
  canDecodeVideo(location: string): Promise<boolean>;
  extractFrame(
    videoPath: string,
    frameTimeUs: number,
    maxEdgePx: number,
    outputPath: string,
  ): Promise<PixelSize>;
  decodeImage(location: string, maxEdgePx: number, outputPath: string): Promise<PixelSize>;
  /** Emitted at most 10 times a second. */
  readonly onCopyProgress: CodegenTypes.EventEmitter<CopyProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MediaFiles');
