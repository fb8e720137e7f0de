import { createViewStateHook } from '../../hooks/viewState';

export const RECORDS_SEGMENTS = ['cycle', 'intimacy', 'spending', 'insights', 'recent'] as const;
export type RecordsSegment = (typeof RECORDS_SEGMENTS)[number];

export const useRecordsSegment = createViewStateHook<RecordsSegment>('records.segment', 'cycle');
