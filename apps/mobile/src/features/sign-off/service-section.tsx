import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, ChoiceRow, RowGroup, Section, Text } from '@/components/ui';
import type { DisplayedOutcome } from '@/domain/sheet-outcome';

import { getOutcomeAppearance } from './outcome-display';
import type { SheetState } from './use-sheet';

const QUESTION = 'How did you leave the lift?';

function describeHazards({
  wasInService,
  hasUnsafeDefect,
}: DisplayedOutcome): string | null {
  if (wasInService) return hasUnsafeDefect ? 'It has an unsafe defect.' : null;
  return hasUnsafeDefect
    ? 'It is recorded as out of service, and has an unsafe defect.'
    : 'It is recorded as out of service. Choose "In service" if it is running again.';
}

/** Asks whether the lift was left in service. */
export function ServiceSection({
  state: {
    sheet: { outcome },
    saveDraft,
  },
}: {
  state: SheetState;
}): ReactNode {
  const hazardText = describeHazards(outcome);

  function saveAnswer(leftInService: boolean): void {
    saveDraft({
      serviceAnswer: { leftInService, knownHazards: outcome.hazards },
    });
  }

  return (
    <Section title={QUESTION}>
      {hazardText !== null && (
        <Text
          variant="captionStrong"
          color={outcome.hasUnsafeDefect ? 'danger' : 'warning'}
        >
          {hazardText}
        </Text>
      )}
      <View role="radiogroup" aria-label={QUESTION}>
        <RowGroup>
          <ChoiceRow
            kind="radio"
            title="In service"
            isChecked={outcome.leftInService === true}
            onPress={() => saveAnswer(true)}
          />
          <ChoiceRow
            kind="radio"
            title="Out of service"
            isChecked={outcome.leftInService === false}
            onPress={() => saveAnswer(false)}
          />
        </RowGroup>
      </View>
    </Section>
  );
}

/** The service state of a submitted sheet. */
export function ServiceBanner({ sheet }: Pick<SheetState, 'sheet'>): ReactNode {
  if (!sheet.sheetId || sheet.outcome.leftInService === null) return null;
  const { label, icon, colorRole } = getOutcomeAppearance(sheet);
  return (
    <Banner
      title={label}
      detail="At the end of this visit"
      icon={icon}
      colorRole={colorRole}
    />
  );
}
