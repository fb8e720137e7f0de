import type { LucideIcon } from 'lucide-react-native';
import FaceExpressionless from 'lucide-react-native/icons/face-expressionless';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

import { type Mood, MOODS } from '../../../src/records/note';
import type { ColorName } from '../../theme/tokens';

export const MOODS_BEST_FIRST = [...MOODS].reverse();

export const MOOD_APPEARANCES: Record<Mood, { icon: LucideIcon; color: ColorName }> = {
  great: { icon: FaceGrinning, color: 'success' },
  good: { icon: FaceSlightlySmiling, color: 'primary' },
  okay: { icon: FaceNeutral, color: 'warning' },
  low: { icon: FaceSlightlyFrowning, color: 'purple' },
  awful: { icon: FaceExpressionless, color: 'rose' },
};

/** The colour of a day that has notes, in the calendar and the year grid. */
export function getMoodColor(mood: Mood | null): ColorName {
  return mood ? MOOD_APPEARANCES[mood].color : 'textSecondary';
}
