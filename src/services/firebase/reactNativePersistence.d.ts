import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's React Native build exports this function, but its type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
