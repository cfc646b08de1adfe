export * from './contracts';
export * from './matchesRoomQuery';
export * from './room';
export * from './roomFields';
