export const SAMPLE_PASSWORD = 'sample book';
