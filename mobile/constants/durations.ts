/** How long each transient element stays on the screen. */
export const DISPLAY_MILLISECONDS = {
  shortToast: 3000,
  longToast: 7000,
  uploadConfirmation: 5000,
  pageOutline: 1200,
  captureHint: 2500,
};
