import { createContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { hasSameScenario } from '../../domain/question/presentation';
import type { Question } from '../../schemas/question';

/** From this offset, the start of an expanded scenario is out of view. */
const SCROLLED_OFFSET = 24;

interface ScenarioState {
  /**
   * The previously shown question had the same scenario. After a jump or a resume, that is not the
   * preceding question of the set or simulation.
   */
  isRepeated: boolean;
  isExpanded: boolean;
  isScrolled: boolean;
  isSheetOpen: boolean;
}

const NEW_STATE: ScenarioState = {
  isRepeated: false,
  isExpanded: true,
  isScrolled: false,
  isSheetOpen: false,
};
const REPEATED_STATE: ScenarioState = { ...NEW_STATE, isRepeated: true, isExpanded: false };

/** Passes the state around the layout, to the scenario's bar and card. */
export const ScenarioContext = createContext<ScenarioState & { caseLabel?: string }>(NEW_STATE);

interface ScenarioControls {
  state: ScenarioState;
  /** Opens the sheet once the task is scrolled. Until then, expands or collapses the card. */
  toggleScenario(): void;
  closeSheet(): void;
  setScrollOffset(offset: number): void;
}

/** Holds how the scenario of `question` is shown. A new question resets it. */
export function useScenarioState(question: Question): ScenarioControls {
  'use memo';
  const [state, setState] = useState(NEW_STATE);
  const [previousQuestion, setPreviousQuestion] = useState(question);
  let currentState = state;
  if (question.id !== previousQuestion.id) {
    currentState = hasSameScenario(question, previousQuestion) ? REPEATED_STATE : NEW_STATE;
    setState(currentState);
    setPreviousQuestion(question);
  }

  function toggleScenario(): void {
    Keyboard.dismiss();
    setState((previous) =>
      previous.isScrolled
        ? { ...previous, isSheetOpen: true }
        : { ...previous, isExpanded: !previous.isExpanded },
    );
  }

  function closeSheet(): void {
    setState((previous) => ({ ...previous, isSheetOpen: false }));
  }

  function setScrollOffset(offset: number): void {
    const isScrolled = offset > SCROLLED_OFFSET;
    setState((previous) =>
      previous.isScrolled === isScrolled ? previous : { ...previous, isScrolled },
    );
  }

  return { state: currentState, toggleScenario, closeSheet, setScrollOffset };
}
