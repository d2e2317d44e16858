import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ConceptStep } from '../domain/practicalExam/conceptSteps';
import type { TaskFilter } from '../domain/simulation/simulationResult';
import type { FinishedSimulation, PracticeSet } from '../schemas/progress';
import type { Field } from '../schemas/question';

export type TabParams = {
  Home: undefined;
  Course: undefined;
  SimulationSetup: undefined;
  PracticeSetup: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Question: { setId: string };
  SetSummary: { set: PracticeSet };
  AnswerReview: { set: PracticeSet; questionId: string };
  SimulationRunner: undefined;
  SimulationResult: { simulationId: string };
  TaskList: { session: FinishedSimulation };
  TaskReview: { session: FinishedSimulation; filter: TaskFilter; questionId: string };
  Mistakes: undefined;
  Bookmarks: undefined;
  StudyPlan: undefined;
  StudyGoal: undefined;
  Forecast: undefined;
  Field: { field: Field };
  Topic: { topicId: string };
  Lesson: {
    lessonId: string;
    /** Defaults to the stored page. */
    pageIndex?: number;
    /** A lookup stores no page, and returns to its caller without the closing questions. */
    isLookup?: boolean;
    isAdvancedOpen?: boolean;
  };
  Glossary: undefined;
  KeyFigures: undefined;
  Cards: undefined;
  CardSession: { cardIds: string[] };
  PracticalExam: undefined;
  PracticalExamLessons: undefined;
  Concept: { conceptId: string };
  /** An unknown `conceptId` starts a new Konzept. */
  ConceptEditor: { conceptId: string; step?: ConceptStep };
  ExampleConcepts: undefined;
  ExampleConcept: { exampleId: string };
  Rehearsals: undefined;
  RehearsalTimer: { conceptId: string };
  RehearsalResult: { rehearsalId: string };
  ExaminerQuestions: undefined;
  Conversation: { cardIds: string[] };
  Statistics: undefined;
  Search: { query: string } | undefined;
  LegalReference: undefined;
  Law: { law: string };
  LegalSection: { citation: string };
  Info: undefined;
  Unlock: undefined;
  Restore: undefined;
  Settings: undefined;
  Backup: undefined;
  Privacy: undefined;
  Imprint: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
