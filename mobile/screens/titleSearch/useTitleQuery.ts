import { createViewStateHook } from '../../hooks/viewState';

/** The query is user content, so it is view state and not a route param. */
export const useTitleQuery = createViewStateHook('titleSearch.query', '');
