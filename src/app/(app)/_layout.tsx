export { AppLayout as default } from '@/navigation/AppLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/navigation/RenderErrorScreen';

/** Puts the tabs under a deep link's screen, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
