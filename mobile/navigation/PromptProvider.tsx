import { Fragment, type PropsWithChildren, type ReactNode, useState } from 'react';

import { DecisionSheet } from '../components/sheet/DecisionSheet';
import { MenuSheet } from '../components/sheet/MenuSheet';
import { PasswordSheet } from '../components/sheet/PasswordSheet';
import { SheetHost } from '../components/sheet/SheetHost';
import { PaywallSheet } from '../screens/billing/PaywallSheet';
import { type Prompts, PromptsContext } from '../state/prompts';

interface OpenSheet {
  key: number;
  element: ReactNode;
}

function createPrompts(
  updateSheets: (update: (sheets: OpenSheet[]) => OpenSheet[]) => void,
): Prompts {
  let nextKey = 0;

  const showSheet: Prompts['showSheet'] = (renderSheet) =>
    new Promise((resolve) => {
      const key = nextKey++;
      const element = renderSheet((result) => {
        updateSheets((sheets) => sheets.filter((sheet) => sheet.key !== key));
        resolve(result);
      });
      updateSheets((sheets) => [...sheets, { key, element }]);
    });

  const promptDecision: Prompts['promptDecision'] = (options) =>
    showSheet((resolve) => <DecisionSheet {...options} onResolve={resolve} />);

  return {
    showSheet,
    promptDecision,
    promptMenu: (options) => showSheet((resolve) => <MenuSheet {...options} onResolve={resolve} />),
    promptPassword: (options) =>
      showSheet((resolve) => <PasswordSheet {...options} onResolve={resolve} />),
    promptPurchase: () => showSheet((resolve) => <PaywallSheet onResolve={resolve} />),
    async promptConfirmation({ confirmLabel, isDestructive, ...options }) {
      const variant = isDestructive ? 'danger' : 'primary';
      return (
        (await promptDecision({
          ...options,
          actions: [{ value: true, label: confirmLabel, variant }],
        })) ?? false
      );
    },
  };
}

export function PromptProvider({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const [prompts] = useState(() => createPrompts(setSheets));
  return (
    <PromptsContext value={prompts}>
      <SheetHost>
        {children}
        {sheets.map(({ key, element }) => (
          <Fragment key={key}>{element}</Fragment>
        ))}
      </SheetHost>
    </PromptsContext>
  );
}
