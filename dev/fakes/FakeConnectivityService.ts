import type { ConnectivityService } from '@/services/connectivity/ConnectivityService';

interface Subscriber {
  listener: (isOnline: boolean) => void;
  onConnectionStale: () => void;
}

export class FakeConnectivityService implements ConnectivityService {
  private isOnline = true;
  private readonly subscribers = new Set<Subscriber>();

  subscribe(listener: Subscriber['listener'], onConnectionStale: () => void): () => void {
    const subscriber = { listener, onConnectionStale };
    this.subscribers.add(subscriber);
    listener(this.isOnline);
    return () => this.subscribers.delete(subscriber);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.subscribers.forEach(({ listener }) => listener(isOnline));
  }

  /** As a phone does on its return to the foreground, or on a change of network. */
  reportStaleConnection(): void {
    this.subscribers.forEach(({ onConnectionStale }) => onConnectionStale());
  }
}
