import type { Defect } from '@/domain/defects';

// The end of the text, a new line or a new sentence.
const SENTENCE_BOUNDARY = /^($|\s*\n|\s+[A-Z])/;

/**
 * Returns a repair job's `instructions` without the server's default text, which repeats
 * `defect`. A note that the office has reworded or continued is kept.
 */
export function removeDefectText(
  instructions: string,
  defect: Pick<Defect, 'itemText' | 'note'>,
): string {
  const defaultSentence = `Fix the failed check "${defect.itemText}".`;
  if (!instructions.startsWith(defaultSentence)) return instructions;

  const text = instructions.slice(defaultSentence.length).trim();
  const note = defect.note.trim();
  // The server cuts a long note at the length limit of the instructions.
  if (note.startsWith(text)) return '';
  const addedText = text.slice(note.length);
  return text.startsWith(note) && SENTENCE_BOUNDARY.test(addedText)
    ? addedText.trim()
    : text;
}
