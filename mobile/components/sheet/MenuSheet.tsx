import Check from 'lucide-react-native/icons/check';

import type { MenuOptions } from '../../state/prompts';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowPanel } from '../Panel';
import { Sheet } from './Sheet';

export function MenuSheet<Value>({
  title,
  items,
  selectedValue,
  onResolve,
}: MenuOptions<Value> & { onResolve: (value: Value | null) => void }) {
  const hasSelection = selectedValue !== undefined;
  return (
    <Sheet title={title} onClose={() => onResolve(null)}>
      <RowPanel>
        {items.map(({ value, label, icon, color }, index) => (
          <ListRow
            key={index}
            title={label}
            role={hasSelection ? 'radio' : 'button'}
            aria-checked={hasSelection ? value === selectedValue : undefined}
            leading={icon && <IconTile icon={icon} color={color} />}
            trailing={value === selectedValue && <Icon icon={Check} color="primary" />}
            onPress={() => onResolve(value)}
          />
        ))}
      </RowPanel>
    </Sheet>
  );
}
