import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent } from 'react';

import { useAndroidBackButton } from '../../mobile/hooks/useAndroidBackButton';
import { useAnnouncement } from '../../mobile/hooks/useAnnouncement';
import type { Clock } from '../../src/ports/clock';
import type { Haptics } from '../../src/ports/haptics';
import { Message } from '../components/Message';
import { useLabels } from '../labels';

const SUCCESS_DURATION_MS = 4_000;

export type Outcome = 'saved' | 'saveFailed' | 'locked' | 'lockFailed';

interface OutcomeScreenProps {
  outcome: Outcome;
  clock: Clock;
  haptics: Haptics | undefined;
  onClose: () => void;
}

/** A press closes it. A success also closes on its own; a failure stays until it is seen. */
export function OutcomeScreen({ outcome, clock, haptics, onClose }: OutcomeScreenProps) {
  const labels = useLabels();
  const title = labels[`${outcome}Title`];
  const isSuccess = outcome === 'saved' || outcome === 'locked';
  const closeScreen = useEffectEvent(onClose);

  useAnnouncement(title);
  useAndroidBackButton(onClose);
  useEffect(() => {
    haptics?.playFeedback(isSuccess ? 'success' : 'error');
    return isSuccess ? clock.startTimer(() => closeScreen(), SUCCESS_DURATION_MS) : undefined;
  }, [clock, haptics, isSuccess]);

  return (
    <Message
      icon={isSuccess ? CircleCheck : CircleAlert}
      color={isSuccess ? 'success' : 'warning'}
      title={title}
      message={labels[`${outcome}Message`]}
      onPress={onClose}
    />
  );
}
