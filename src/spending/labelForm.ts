import { z } from 'zod';

import { labelSchema } from '../records/transaction';
import { getLabelGroup, type Label, type LabelGroup } from './labels';
import type { LabelFields } from './labelStore';

const MAX_NAME_LENGTH = 60;

const valuesSchema = labelSchema
  .pick({ icon: true, color: true })
  .extend({ name: z.string().trim().min(1).max(MAX_NAME_LENGTH) });

export type LabelFormValues = z.infer<typeof valuesSchema>;

interface LabelFormContext {
  group: LabelGroup;
  /** The label being edited, or undefined for a new one. */
  label: Label | undefined;
  labels: readonly Label[];
  getLabelName: (label: Label) => string;
  duplicateMessage: string;
}

/** Refuses a name that the group already has. An unchanged default name stays translated. */
export function createLabelFormSchema({
  group,
  label,
  labels,
  getLabelName,
  duplicateMessage,
}: LabelFormContext) {
  const otherNames = labels
    .filter((other) => getLabelGroup(other) === group && other.id !== label?.id)
    .map((other) => getLabelName(other).toLowerCase());

  return valuesSchema
    .refine(({ name }) => !otherNames.includes(name.toLowerCase()), {
      path: ['name'],
      message: duplicateMessage,
    })
    .transform((values): LabelFields => {
      const nameKey = label && values.name === getLabelName(label) ? label.nameKey : null;
      return { ...values, group, nameKey, name: nameKey ? '' : values.name };
    });
}
