export * from './createListEntry';
export * from './listEarnedStarActions';
export * from './listEdit';
export * from './listEntry';
export * from './progress';
export * from './serializeListEntry';
export * from './statusChanges';
