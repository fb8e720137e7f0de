import { z } from 'zod';

import type { Preference } from '../storage/preferenceStore';

export const TITLE_SEARCH_PREFERENCE: Preference<boolean> = {
  key: 'searchIndex',
  schema: z.boolean(),
  defaultValue: false,
};
