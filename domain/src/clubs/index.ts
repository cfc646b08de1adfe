export * from './club';
export * from './clubPoll';
export * from './clubReading';
export * from './clubSchedule';
export * from './invitationCode';
export * from './membershipContracts';
export * from './readingContracts';
