import { createViewStateHook } from '../../../hooks/viewState';

export type EditorSheetName = 'mood' | 'folder' | 'tags' | 'eventDate' | 'capsule';

const useOpenSheet = createViewStateHook<{ draftKey: string; name: EditorSheetName } | null>(
  'notes.editorSheet',
  null,
);

/** The sheet that is open over the editor of `draftKey`. It reopens after a lock. */
export function useEditorSheet(draftKey: string) {
  const [sheet, setSheet] = useOpenSheet();
  return {
    sheetName: sheet?.draftKey === draftKey ? sheet.name : null,
    openSheet: (name: EditorSheetName) => setSheet({ draftKey, name }),
    closeSheet: () => setSheet(null),
  };
}
