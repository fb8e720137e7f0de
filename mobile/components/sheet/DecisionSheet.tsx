import { useTranslation } from 'react-i18next';

import type { DecisionOptions } from '../../state/prompts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

export function DecisionSheet<Value>({
  title,
  message,
  actions,
  cancelLabel,
  onResolve,
}: DecisionOptions<Value> & { onResolve: (value: Value | null) => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={() => onResolve(null)}
      footer={
        <>
          {actions.map(({ value, label, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onResolve(value)} />
          ))}
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onResolve(null)}
          />
        </>
      }
    >
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
    </Sheet>
  );
}
