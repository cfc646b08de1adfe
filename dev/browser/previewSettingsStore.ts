import { createStore } from 'zustand/vanilla';

interface PreviewSettings {
  /** The phone's text size setting: 1.5 is 150%. */
  fontScale: number;
  /** Makes the map throw while rendering, which shows the error boundary. */
  hasMapRenderError: boolean;
  /** Makes the photo picker report a denied permission, which a browser never does. */
  isPhotoAccessDenied: boolean;
}

declare global {
  interface Window {
    /** For the browser's console and for Playwright. */
    configurePreview: (settings: Partial<PreviewSettings>) => void;
  }
}

export const previewSettingsStore = createStore<PreviewSettings>(() => ({
  fontScale: 1,
  hasMapRenderError: false,
  isPhotoAccessDenied: false,
}));

window.configurePreview = (settings) => previewSettingsStore.setState(settings);
