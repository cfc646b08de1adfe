export { RootLayout as default } from '@/navigation/RootLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/navigation/RenderErrorScreen';
