import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { hasErrorCode, isRefusal } from '@/api/errors';
import type { ImportOptions, ImportSummary } from '@/api/generated';
import { useSession } from '@/features/session/context';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { useServices } from '@/services/context';
import { showErrorToast, showSuccessToast } from '@/store/toast';

import {
  useImportLifts,
  usePreviewImport,
  type PreviewedUpload,
  type Upload,
} from './queries';
import { findOpenQuestion, listQuestions, type Question } from './questions';
import { saveMapping } from './saved-mappings';

export interface ImportFlow {
  /** The latest upload that the server accepted. A failed request leaves it in place. */
  upload?: PreviewedUpload;
  /** The question on screen, or null for the review. */
  question: Question | null;
  /** The upload's options, with the edits that have not been previewed yet. */
  answers: ImportOptions;
  summary?: ImportSummary;
  isPreviewing: boolean;
  isImporting: boolean;
  error: unknown;
  pickFile: () => Promise<void>;
  /** Present after a preview failed for a cause other than the file. */
  retryPreview?: () => void;
  setAnswers: (answers: ImportOptions) => void;
  submitAnswers: (answers: ImportOptions) => void;
  reopenQuestion: (question: Question) => void;
  confirmImport: () => void;
}

export interface StepProps {
  flow: ImportFlow;
  upload: PreviewedUpload;
}

/** Returns the question before `question`, null for the review, or undefined to leave. */
function findPreviousStep(
  { preview, options }: PreviewedUpload,
  question: Question,
): Question | null | undefined {
  if (!findOpenQuestion(preview, options)) return null;
  const questions = listQuestions(preview);
  return questions[questions.indexOf(question) - 1];
}

/** The state of an import, from picking a file to its summary. Also handles going back. */
export function useImportFlow(): ImportFlow {
  const { documents, preferences } = useServices();
  const mappingStore = { preferences, userId: useSession().userId };
  const previewRequest = usePreviewImport(mappingStore);
  const importRequest = useImportLifts();
  const [upload, setUpload] = useState<PreviewedUpload>();
  const [question, setQuestion] = useState<Question | null>(null);
  const [answers, setAnswers] = useState<ImportOptions>({});

  const previousStep =
    upload && question ? findPreviousStep(upload, question) : undefined;
  const shouldStayOnScreen =
    previousStep !== undefined || importRequest.isPending;
  usePreventRemove(shouldStayOnScreen, () => {
    // Going back to the review abandons the edits.
    if (upload && previousStep === null) setAnswers(upload.options);
    if (previousStep !== undefined) showStep(previousStep);
  });
  // A previewed mapping is saved, and the sheet and date order take one tap to redo.
  const hasUnsavedAnswers = upload !== undefined && answers !== upload.options;
  useDiscardPrompt(
    !shouldStayOnScreen && !importRequest.isSuccess && hasUnsavedAnswers,
  );

  /** Also clears the errors, and ignores the response of a pending preview. */
  function showStep(step: Question | null): void {
    previewRequest.reset();
    importRequest.reset();
    setQuestion(step);
  }

  function sendPreview(request: Upload): void {
    previewRequest.mutate(request, {
      onSuccess(nextUpload) {
        saveMapping(mappingStore, nextUpload.preview, nextUpload.options);
        if (nextUpload.isMappingRestored)
          showSuccessToast('Columns matched as last time');
        setUpload(nextUpload);
        setAnswers(nextUpload.options);
        setQuestion(findOpenQuestion(nextUpload.preview, nextUpload.options));
      },
    });
  }

  async function pickFile(): Promise<void> {
    const file = await documents
      .pickDocument()
      .catch(() =>
        showErrorToast(
          "Couldn't open that file. Save it on this phone and try again.",
        ),
      );
    if (!file) return;
    importRequest.reset();
    if (upload) saveMapping(mappingStore, upload.preview, answers);
    sendPreview({ file, options: {} });
  }

  function submitAnswers(options: ImportOptions): void {
    if (!upload) return;
    sendPreview({ file: upload.file, options });
  }

  function confirmImport(): void {
    if (!upload) return;
    previewRequest.reset();
    importRequest.mutate(upload, {
      onError(error) {
        // The registry changed after the preview, so the review lacks these problems.
        if (hasErrorCode(error, 'import_has_problems'))
          submitAnswers(upload.options);
      },
    });
  }

  return {
    upload,
    question,
    answers,
    summary: importRequest.data,
    isPreviewing: previewRequest.isPending,
    isImporting: importRequest.isPending,
    error: previewRequest.error ?? importRequest.error,
    pickFile,
    retryPreview:
      previewRequest.isError && !isRefusal(previewRequest.error)
        ? () => sendPreview(previewRequest.variables)
        : undefined,
    setAnswers,
    submitAnswers,
    reopenQuestion: showStep,
    confirmImport,
  };
}
