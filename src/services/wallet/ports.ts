import type { ComponentType, Ref } from 'react';

import type { Region, Size } from '@/core/qr/geometry';

import type { SecretStore } from '../ports';

/** An upright image in native memory. */
export interface NativeImage extends Size {
  /** A new image of `region`, scaled to `size`. */
  transform(region: Region, size: Size): Promise<NativeImage>;
  encodeJpeg(): Promise<Uint8Array>;
  release(): void;
}

export interface ImageFiles {
  /** Resolves to the URI of the app's own copy, or to null if the driver cancelled. */
  pickFromLibrary(): Promise<string | null>;
  open(uri: string): Promise<NativeImage>;
  deleteCopy(uri: string): void;
}

/** `blocked` can be changed only in the system's settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface CameraShutter {
  /** Resolves to the URI of the app's own copy. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraShutter>;
  isTorchOn: boolean;
  onReady(): void;
  onFailure(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
}

/** Levels are from 0 to 1. */
export interface Brightness {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<void>;
  /** Undoes `setLevel`. `level` is what `getLevel` gave before it. */
  restoreLevel(level: number): Promise<void>;
}

export interface WalletPorts {
  /** Readable only while the phone is unlocked, and left out of backups. */
  walletSecrets: SecretStore;
  imageFiles: ImageFiles;
  camera: Camera;
  brightness: Brightness;
}
