/** `localStorage.setItem('kastl.camera', 'denied')` simulates a denied permission. */
export const CAMERA_STATE_KEY = 'kastl.camera';

export type CameraState = 'denied' | 'unavailable';

export function hasCameraState(state: CameraState): boolean {
  return localStorage.getItem(CAMERA_STATE_KEY) === state;
}
