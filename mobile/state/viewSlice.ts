import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface StoredRoute {
  name: string;
  params?: { recordId?: string };
}

/** Where the user is. It is stored as a draft, so the next unlock returns to the same view. */
export interface ViewState {
  routes: StoredRoute[];
  /** Values of `createViewStateHook` hooks, by key. */
  values: Record<string, unknown>;
}

export const INITIAL_VIEW_STATE: ViewState = { routes: [{ name: 'Home' }], values: {} };

export const viewSlice = createSlice({
  name: 'view',
  initialState: INITIAL_VIEW_STATE,
  reducers: {
    setRoutes(state, action: PayloadAction<StoredRoute[]>) {
      state.routes = action.payload;
    },
    setViewValue(state, action: PayloadAction<{ key: string; value: unknown }>) {
      state.values[action.payload.key] = action.payload.value;
    },
    resetView: () => INITIAL_VIEW_STATE,
  },
});

export const { setRoutes, setViewValue, resetView } = viewSlice.actions;
