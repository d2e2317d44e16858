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

const INITIAL_STATE: ScenarioState = {
  isRepeated: false,
  isExpanded: true,
  isScrolled: false,
  isSheetOpen: false,
};

/** Passes the state around the layout, to the scenario's bar and card. */
export const ScenarioContext = createContext<ScenarioState & { caseLabel?: string }>(INITIAL_STATE);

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
  // The state includes its question: when React replays a scroll over the reset, the reset repeats.
  const [state, setState] = useState({ ...INITIAL_STATE, question });
  let currentState = state;
  if (question.id !== state.question.id) {
    const isRepeated = hasSameScenario(question, state.question);
    currentState = { ...INITIAL_STATE, question, isRepeated, isExpanded: !isRepeated };
    setState(currentState);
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
