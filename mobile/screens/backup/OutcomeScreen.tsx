import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/scaffold/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ColorName, sizes } from '../../theme/tokens';

interface OutcomeAction {
  label: string;
  onPress: () => void;
}

export interface OutcomeActions {
  action: OutcomeAction;
  secondaryAction?: OutcomeAction;
}

interface OutcomeScreenProps extends OutcomeActions {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
}

/** A step of a backup, restore or transfer that has one thing to say, and what to do next. */
export function OutcomeScreen({
  color = 'warning',
  action,
  secondaryAction,
  ...content
}: OutcomeScreenProps) {
  const navigation = useNavigation();
  useAnnouncement(content.title);
  return (
    <Screen
      maxWidth={sizes.formColumn}
      onBack={navigation.goBack}
      footer={
        <>
          <Button {...action} />
          {secondaryAction && <Button variant="outlined" {...secondaryAction} />}
        </>
      }
    >
      <EmptyState color={color} {...content} />
    </Screen>
  );
}
