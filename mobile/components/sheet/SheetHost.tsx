import { type PropsWithChildren, useCallback, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { InertContext } from '../../state/inert';
import { createRequiredContext } from '../../state/requiredContext';
import { layout } from '../../theme/layout';

interface SheetStack {
  /** The open sheets that are under another one. */
  coveredSheetIds: string[];
  /** Puts the sheet on top until the returned function is called. */
  registerSheet: (sheetId: string) => () => void;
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

/** Renders every `Sheet` below it, and makes the content under an open sheet inert. */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <SheetStackContext value={{ coveredSheetIds: sheetIds.slice(0, -1), registerSheet }}>
      <Portal.Host>
        <InertView isInert={sheetIds.length > 0} style={layout.fill}>
          {children}
        </InertView>
      </Portal.Host>
    </SheetStackContext>
  );
}
