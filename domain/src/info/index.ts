export * from './communityRules';
export * from './help';
export * from './infoPage';
export * from './privacy';
