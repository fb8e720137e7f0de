import {
  type PropsWithChildren,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type HostInstance, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { PressListenerContext } from '../../state/focus';
import { InertContext } from '../../state/inert';
import { createRequiredContext } from '../../state/requiredContext';
import { useAdapters } from '../../state/services';
import { layout } from '../../theme/layout';

interface OpenSheet {
  sheetId: string;
  /** Receives the focus when the sheet comes to the top. */
  headerRef: RefObject<View | null>;
}

interface SheetStack {
  /** The open sheets that are under another one. */
  coveredSheetIds: string[];
  /** Puts the sheet on top until the returned function is called. */
  registerSheet: (sheet: OpenSheet) => () => void;
}

const [SheetStackContext, useSheetStack] = createRequiredContext<SheetStack>('SheetStackContext');
export { useSheetStack };

/** Hides its children from screen readers and, in a browser, from keyboard focus. */
export function InertView({ isInert, ...props }: ViewProps & { isInert: boolean }) {
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  return (
    <InertContext value={isInert}>
      <View {...props} {...inertProps} collapsable={false} />
    </InertContext>
  );
}

/** Focuses the top sheet, or its opener once none is left. Returns the opener's setter. */
function useSheetFocus(topSheet: OpenSheet | undefined): (opener: HostInstance) => void {
  const { focusView } = useAdapters();
  const openerRef = useRef<HostInstance>(null);
  useEffect(() => {
    const view = topSheet ? topSheet.headerRef.current : openerRef.current;
    if (view) focusView(view);
  }, [focusView, topSheet]);
  return useCallback((opener) => {
    openerRef.current = opener;
  }, []);
}

/** Renders every `Sheet` below it, and makes the content under an open sheet inert. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  // Portal.Host stacks in reverse the sheets that mount with it, as restored ones do after an unlock.
  const [portalHost, setPortalHost] = useState<object | null>(null);
  const registerSheet = useCallback((sheet: OpenSheet) => {
    setSheets((current) => [...current, sheet]);
    return () => setSheets((current) => current.filter((other) => other !== sheet));
  }, []);
  const setOpener = useSheetFocus(sheets.at(-1));
  const coveredSheetIds = sheets.slice(0, -1).map(({ sheetId }) => sheetId);

  return (
    <SheetStackContext value={{ coveredSheetIds, registerSheet }}>
      <Portal.Host ref={setPortalHost}>
        <InertView isInert={sheets.length > 0} style={layout.fill}>
          <PressListenerContext value={setOpener}>{portalHost && children}</PressListenerContext>
        </InertView>
      </Portal.Host>
    </SheetStackContext>
  );
}
