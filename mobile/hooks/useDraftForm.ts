import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { usePrompts } from '../state/prompts';
import { useAdapters, useSession } from '../state/services';
import { useToasts } from '../state/toasts';
import { useFreeLimit } from './useFreeLimit';
import { useSessionAction } from './useSessionAction';

export interface FormDraft<Values> {
  recordId: string;
  values: Values;
}

interface DraftFormOptions<Values extends FieldValues, Output extends FieldValues> {
  /** Names the draft of a new record, so that reopening the form always finds it. */
  formName: string;
  /** The record being edited, or undefined for a new one. */
  recordId: string | undefined;
  initialValues: Values;
  schema: z.ZodType<Output, Values>;
  /** Stores the record and deletes `draftKey` in one transaction. Any status but `saved` keeps the form. */
  saveValues: (recordId: string, values: Output, draftKey: string) => Promise<{ status: string }>;
  /** Returns the message for a validation issue, or undefined for the generic one. */
  describeIssue?: (issue: z.core.$ZodRawIssue) => string | undefined;
  /** Leaving the form saves its changes instead of asking about them. */
  savesOnClose?: boolean;
  onClose: () => void;
}

export function getDraftKey(formName: string, recordId: string | undefined): string {
  return recordId ?? `new/${formName}`;
}

function describeGenericIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.code === 'too_big') return t('form.tooLong', { maxLength: Number(issue.maximum) });
  return t(issue.code === 'too_small' ? 'form.required' : 'form.invalid');
}

/** A react-hook-form form whose values are kept as an encrypted draft until saved or discarded. */
export function useDraftForm<Values extends FieldValues, Output extends FieldValues>(
  options: DraftFormOptions<Values, Output>,
) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { drafts, records } = useSession();
  const { promptDecision } = usePrompts();
  const { showToast } = useToasts();
  const { retryAfterPurchase } = useFreeLimit();
  const isFinished = useRef(false);

  const [{ draftKey, recordId, defaultValues, initialJson }] = useState(() => {
    const key = getDraftKey(options.formName, options.recordId);
    const draft = drafts.getDraft<FormDraft<Values>>(key);
    return {
      draftKey: key,
      recordId: options.recordId ?? draft?.recordId ?? records.createRecordId(),
      defaultValues: { ...options.initialValues, ...draft?.values } as DefaultValues<Values>,
      initialJson: JSON.stringify(options.initialValues),
    };
  });

  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(options.schema, {
      error: (issue) => options.describeIssue?.(issue) ?? describeGenericIssue(issue, t),
    }),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!isFinished.current) drafts.setDraft(draftKey, { recordId, values });
        },
      }),
    [form, drafts, draftKey, recordId],
  );

  /** Validates and stores the current values. Resolves to true when they were saved. */
  async function storeValues(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(
      async (values) => {
        try {
          const { status } = await retryAfterPurchase(() =>
            options.saveValues(recordId, values, draftKey),
          );
          isSaved = status === 'saved';
        } catch {
          showToast({ message: t('errors.saveFailed'), tone: 'error' });
        }
      },
      () => haptics?.playFeedback('error'),
    )();
    return isSaved;
  }

  /** Resolves to true when all input is saved, including any that arrived during the save. */
  async function submitForm(): Promise<boolean> {
    const submittedJson = JSON.stringify(form.getValues());
    if (!(await storeValues())) return false;
    if (JSON.stringify(form.getValues()) !== submittedJson) {
      // The save deleted the draft, which is needed again if the newer values are refused.
      drafts.setDraft(draftKey, { recordId, values: form.getValues() });
      return submitForm();
    }
    isFinished.current = true;
    haptics?.playFeedback('success');
    return true;
  }

  async function discardDraft(): Promise<void> {
    isFinished.current = true;
    // A draft that cannot be deleted is only offered again, so the form closes regardless.
    await Promise.allSettled([drafts.deleteDraft(draftKey)]);
  }

  /** Settles any unsaved changes. Resolves to true when the form may close. */
  async function confirmClose(): Promise<boolean> {
    if (isFinished.current) return true;
    if (JSON.stringify(form.getValues()) !== initialJson) {
      if (options.savesOnClose) return submitForm();
      const decision = await promptDecision({
        title: t('form.leaveTitle'),
        actions: [
          { value: 'save', label: t('common.save') },
          { value: 'discard', label: t('form.discard'), variant: 'danger' },
        ],
        cancelLabel: t('form.keepEditing'),
      });
      if (decision !== 'discard') return decision === 'save' && submitForm();
    }
    await discardDraft();
    return true;
  }

  const [saveForm, isSaving] = useSessionAction(
    async () => (await submitForm()) && options.onClose(),
  );
  const [requestClose] = useSessionAction(async () => (await confirmClose()) && options.onClose());

  /** Closes without a question, after the record was deleted together with its draft. */
  function closeForm() {
    isFinished.current = true;
    options.onClose();
  }

  return {
    form,
    recordId,
    draftKey,
    isSaving,
    saveForm,
    confirmClose,
    requestClose,
    closeForm,
    discardDraft,
  };
}
