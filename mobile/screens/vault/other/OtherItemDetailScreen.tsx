import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { InitialTile } from '../../../components/IconTile';
import { RowPanel } from '../../../components/Panel';
import { RecordLoader } from '../../../components/RecordLoader';
import { MaskedField } from '../../../components/secret/MaskedField';
import { VaultDetailScreen } from '../VaultDetailScreen';

export function OtherItemDetailScreen({ route }: StaticScreenProps<{ recordId: string }>) {
  const navigation = useNavigation();
  const { recordId } = route.params;
  return (
    <RecordLoader type="other" recordId={recordId}>
      {(item) => (
        <VaultDetailScreen
          item={item}
          title={item.title}
          tile={<InitialTile title={item.title} isLarge />}
          onEdit={() => navigation.navigate('OtherItemForm', { recordId })}
        >
          {item.fields.length > 0 && (
            // The key masks every field after an edit, which can move another one to a revealed index.
            <RowPanel key={item.updatedAt}>
              {item.fields.map(({ name, value }, index) => (
                <MaskedField key={index} label={name} value={value} />
              ))}
            </RowPanel>
          )}
        </VaultDetailScreen>
      )}
    </RecordLoader>
  );
}
