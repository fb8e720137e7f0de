import { configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import type { Session } from '../../src/session/session';
import type { RecordSnapshot } from '../../src/storage/recordStore';
import { INITIAL_VIEW_STATE, viewSlice, type ViewState } from './viewSlice';

const VIEW_DRAFT_KEY = 'view';

export interface SessionStoreState {
  records: RecordSnapshot;
  view: ViewState;
}

const setRecordSnapshot = createAction<RecordSnapshot>('records/setSnapshot');

/** Creates the Redux store of one session. It holds summaries and the view, and never a key. */
export function createSessionStore({ records, drafts }: Session) {
  let storedView = drafts.getDraft<ViewState>(VIEW_DRAFT_KEY) ?? INITIAL_VIEW_STATE;
  const store = configureStore({
    reducer: {
      // A plain reducer: Immer would traverse every summary to freeze it on each write.
      records: (state: RecordSnapshot | undefined, action: UnknownAction) =>
        setRecordSnapshot.match(action) ? action.payload : (state ?? records.snapshot.getValue()),
      view: viewSlice.reducer,
    },
    preloadedState: { view: storedView },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  records.snapshot.subscribe(() => store.dispatch(setRecordSnapshot(records.snapshot.getValue())));
  store.subscribe(() => {
    const { view } = store.getState();
    if (view !== storedView) drafts.setDraft(VIEW_DRAFT_KEY, view);
    storedView = view;
  });
  return store;
}

export const useSessionSelector = useSelector.withTypes<SessionStoreState>();
