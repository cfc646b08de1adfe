export const OVERLAY_EXIT_DURATION_MS = 200;

export const OVERLAY_SPRING = { damping: 28, stiffness: 300, mass: 0.9 } as const;
