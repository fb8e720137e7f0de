/** `jpegBytes` is re-encoded from pixels within the limits of `photoFormat`, so it has no EXIF. */
export type PhotoResult =
  { status: 'encoded'; jpegBytes: Uint8Array } | { status: 'cancelled' } | { status: 'unreadable' };

export interface PhotoLibrary {
  /**
   * Opens the system picker, so call it through `runWithAutoLockSuspended`. It needs no permission,
   * and every temporary file is deleted before it resolves.
   */
  pickPhoto(): Promise<PhotoResult>;
}

export interface Camera {
  /** Captures the area that the camera view shows. No temporary file outlives the call. */
  capturePhoto(): Promise<PhotoResult>;
}
