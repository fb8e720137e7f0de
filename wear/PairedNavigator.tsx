import { useState } from 'react';

import { useAsyncAction } from '../mobile/hooks/useAsyncAction';
import { useObservable } from '../mobile/hooks/useObservable';
import type { Clock } from '../src/ports/clock';
import type { Haptics } from '../src/ports/haptics';
import type { CaptureContent } from '../src/watch/capture';
import type { WatchClient } from '../src/watch/watchClient';
import { HomeScreen } from './screens/HomeScreen';
import { NoteScreen } from './screens/NoteScreen';
import { type Outcome, OutcomeScreen } from './screens/OutcomeScreen';
import { SpendingScreen } from './screens/SpendingScreen';

interface PairedNavigatorProps {
  client: WatchClient;
  clock: Clock;
  haptics: Haptics | undefined;
  currency: string;
  locale: string;
}

/** Holds the unsaved input, so that going back or a failed save loses nothing. */
export function PairedNavigator({
  client,
  clock,
  haptics,
  currency,
  locale,
}: PairedNavigatorProps) {
  const { pendingCount } = useObservable(client.state);
  const [route, setRoute] = useState<'home' | 'note' | 'spending'>('home');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [noteText, setNoteText] = useState('');
  const [amountMinor, setAmountMinor] = useState(0);

  const [saveCapture] = useAsyncAction(
    async (content: CaptureContent) => {
      await client.saveCapture(content);
      if (content.kind === 'note') setNoteText('');
      else setAmountMinor(0);
      setRoute('home');
      setOutcome('saved');
    },
    () => setOutcome('saveFailed'),
  );
  const [lockPhone, isLocking] = useAsyncAction(
    async () => {
      await client.lockPhone();
      setOutcome('locked');
    },
    () => setOutcome('lockFailed'),
  );
  const formProps = { onSave: saveCapture, onBack: () => setRoute('home') };

  if (outcome) {
    return (
      <OutcomeScreen
        key={outcome}
        outcome={outcome}
        clock={clock}
        haptics={haptics}
        onClose={() => setOutcome(null)}
      />
    );
  }
  switch (route) {
    case 'home':
      return (
        <HomeScreen
          pendingCount={pendingCount}
          locale={locale}
          isLocking={isLocking}
          onOpenRoute={setRoute}
          onLock={lockPhone}
        />
      );
    case 'note':
      return <NoteScreen text={noteText} onChange={setNoteText} {...formProps} />;
    case 'spending':
      return (
        <SpendingScreen
          amountMinor={amountMinor}
          currency={currency}
          locale={locale}
          onChange={setAmountMinor}
          {...formProps}
        />
      );
  }
}
