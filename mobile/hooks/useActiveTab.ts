import { createViewStateHook } from './viewState';

export const TAB_NAMES = ['notes', 'vault', 'records', 'me'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const useActiveTab = createViewStateHook<TabName>('activeTab', 'notes');
