import { type Coordinates, projectCoordinates } from '@inkgrove/domain';

export interface MapPin extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  /** Drawn inside a dashed ring. */
  isApproximate?: boolean;
}

/** Pins that would overlap on screen. It is drawn at its first pin. */
export type PinCluster = [MapPin, ...MapPin[]];

const MIN_PIN_SPACING = 44;

export function clusterPins(pins: readonly MapPin[], zoom: number): PinCluster[] {
  const clusters: { x: number; y: number; pins: PinCluster }[] = [];
  for (const pin of pins) {
    const { x, y } = projectCoordinates(pin, zoom);
    const cluster = clusters.find(
      (other) => Math.hypot(other.x - x, other.y - y) < MIN_PIN_SPACING,
    );
    if (cluster) cluster.pins.push(pin);
    else clusters.push({ x, y, pins: [pin] });
  }
  return clusters.map((cluster) => cluster.pins);
}

/** Cycles through `cluster`, so that each of several pins at one venue can be selected. */
export function selectNextPin(cluster: PinCluster, selectedPinId: string | null): MapPin {
  return cluster[cluster.findIndex(({ id }) => id === selectedPinId) + 1] ?? cluster[0];
}
