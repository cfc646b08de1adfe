import type { User } from '@inkgrove/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { CoverService } from '@/services/covers/CoverService';

import type { FirebaseClient } from '../firebase/FirebaseClient';
import type { Outbox } from '../outbox/openOutbox';
import type { UserStorage } from '../storage/createUserStorage';
import type { ConnectivityStore } from './connectivity';
import type { ServerClock } from './openServerClock';

/** Everything that belongs to one signed-in uid on this device. */
export interface Session {
  uid: string;
  firebase: FirebaseClient;
  storage: UserStorage;
  covers: CoverService;
  outbox: Outbox;
  connectivity: ConnectivityStore;
  clock: ServerClock;
  /** `users/{uid}`, from the device cache and then live. */
  userStore: StoreApi<User>;
  /** Registers clean-up, such as an unsubscribe. Runs it at once when the session has ended. */
  onDispose: (cleanUp: () => void) => void;
  dispose: () => void;
}
