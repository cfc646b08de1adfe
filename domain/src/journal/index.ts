export * from './journalEntry';
export * from './journalForms';
export * from './progressRecords';
export * from './readingDays';
